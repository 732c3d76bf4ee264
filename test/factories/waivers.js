import { defineFactory, NOW } from './common';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

export const createWaiverField = defineFactory({
  key: 'contact',
  label: 'Emergency contact',
  type: 'text',
  required: true,
});

const createWaiverContent = defineFactory({
  title: 'Health declaration',
  body: 'I take part at my own risk.',
  fields: [createWaiverField()],
});

export const createWaiver = defineFactory({
  ...createWaiverContent(),
  id: 'waiver-1',
  businessId: 'business-1',
  version: 1,
});

export const createWaiverStatus = defineFactory({
  id: 'waiver-1',
  title: 'Health declaration',
  isSigned: false,
});

export const createWaiverSignature = defineFactory({
  waiverId: 'waiver-1',
  version: 1,
  userId: 'user-1',
  content: createWaiverContent(),
  answers: { contact: 'Jo Park' },
  signaturePng: ONE_PIXEL_PNG,
  signedAt: NOW,
});
