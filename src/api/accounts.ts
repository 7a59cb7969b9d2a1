import { sendRequest } from './client';
import type { Schemas } from './types';
import { useWrite, type Write } from './useWrite';

export function useRequestAccess(): Write<Schemas['AccessRequest'], void> {
  return useWrite({ send: (body) => sendRequest('post', '/auth/request-access', { body }) });
}

export function useRequestPasswordReset(): Write<Schemas['PasswordResetRequest'], void> {
  return useWrite({ send: (body) => sendRequest('post', '/auth/forgot-password', { body }) });
}

export function useChangePassword(): Write<Schemas['PasswordChangeRequest'], void> {
  return useWrite({ send: (body) => sendRequest('post', '/auth/change-password', { body }) });
}
