import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';

/** The permissions that the fakes report, and the calls that they received, oldest first. */
export const useFakePhoneStore = create(() => ({
  permissions: { push: 'undetermined', calendar: 'granted' },
  calls: [],
}));

export function getFakePermission(name) {
  return useFakePhoneStore.getState().permissions[name];
}

/** Stands in for a visit to the phone's settings, after which the app regains the foreground. */
export function setFakePermissions(changes) {
  useFakePhoneStore.setState(({ permissions }) => ({
    permissions: { ...permissions, ...changes },
  }));
  focusManager.onFocus();
}

/** @param {string} name The service and its function, such as `sharing.shareText`. */
export function recordPhoneCall(name, argument) {
  useFakePhoneStore.setState(({ calls }) => ({ calls: [...calls, { name, argument }] }));
}
