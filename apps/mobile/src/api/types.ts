import type { components, operations } from './schema';

type Schemas = components['schemas'];

export type Birthday = Schemas['Birthday'];
export type CodeSent = Schemas['CodeSent'];
export type CreditEntry = Schemas['CreditEntry'];
export type CreditExpiry = Schemas['CreditExpiry'];
export type CreditKind = Schemas['CreditKind'];
export type Credits = Schemas['Credits'];
export type DeletionSummary = Schemas['DeletionSummary'];
export type Delivery = Schemas['Delivery'];
export type EncryptedBody = Schemas['EncryptedBody'];
export type Entitlement = Schemas['Entitlement'];
export type FieldError = Schemas['FieldError'];
export type LiveEvent = Schemas['LiveEvent'];
export type LovedOne = Schemas['LovedOne'];
export type LovedOneInput = Schemas['LovedOneInput'];
export type MediaItem = Schemas['MediaItem'];
export type Memory = Schemas['Memory'];
export type MemoryCounts = Schemas['MemoryCounts'];
export type MemoryPage = Schemas['MemoryPage'];
export type MemorySummary = Schemas['MemorySummary'];
export type MemoryView = Schemas['MemoryView'];
export type Problem = Schemas['Problem'];
export type ProblemCode = Schemas['ProblemCode'];
export type Quote = Schemas['Quote'];
export type RecipientLink = Schemas['RecipientLink'];
export type Reply = Schemas['Reply'];
export type ScheduleOption = Schemas['ScheduleOption'];
export type ScheduleOptions = Schemas['ScheduleOptions'];
export type Tokens = Schemas['Tokens'];
export type TrustedContact = Schemas['TrustedContact'];
export type TrustedContactInput = Schemas['TrustedContactInput'];
export type Upload = Schemas['Upload'];
export type UploadState = Schemas['UploadState'];
export type User = Schemas['User'];

/** The JSON request body of an operation in openapi.yaml. */
export type RequestBody<Id extends keyof operations> = operations[Id] extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : never;
