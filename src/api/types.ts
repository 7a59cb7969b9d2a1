import type { components } from './schema';

export type Schemas = components['schemas'];

export type StaffUser = Schemas['StaffUserResponse'];
export type Club = Schemas['ClubResponse'];
export type Permission = Schemas['Permission'];
export type Role = Schemas['Role'];
export type ErrorCode = Schemas['ErrorCode'];
