/** Keys of sessionStorage, which makes each tab a separate phone that survives a reload. */
export const STORAGE_KEYS = {
  appPrefix: 'app:',
  pendingSignIn: 'preview:pendingSignIn',
  phoneId: 'preview:phoneId',
  phoneState: 'preview:phoneState',
  token: 'preview:token',
  ownerId: 'preview:ownerId',
};
