export * from './schemas';
export * from './invitationMessages';
