// The defaults differ from those of `npm run dev`, so that both can run at once.
export const API_PORT = Number(process.env.E2E_API_PORT ?? 8090);
export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8091);

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
