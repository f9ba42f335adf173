import type { components } from './schema';

type Schemas = components['schemas'];

export type AiJob = Schemas['AiJob'];
export type AiJobSummary = Schemas['AiJobSummary'];
export type AiStatus = Schemas['AiStatus'];
export type AlbumEntry = Schemas['AlbumEntry'];
export type AlternativeProposal = Schemas['AlternativeProposal'];
export type AlternativeResult = Schemas['AlternativeResult'];
export type Branch = Schemas['Branch'];
export type Comment = Schemas['Comment'];
export type CostLine = Schemas['CostLine'];
export type DraftResult = Schemas['DraftResult'];
export type ErrorCode = Schemas['ErrorCode'];
export type Invite = Schemas['Invite'];
export type Item = Schemas['Item'];
export type Member = Schemas['Member'];
export type Notification = Schemas['Notification'];
export type NotificationPage = Schemas['NotificationPage'];
export type Option = Schemas['Option'];
export type Phrase = Schemas['Phrase'];
export type Session = Schemas['Session'];
export type Todo = Schemas['Todo'];
export type Place = Schemas['Place'];
export type Trip = Schemas['Trip'];
export type TripSnapshot = Schemas['TripSnapshot'];
export type TripSummary = Schemas['TripSummary'];
export type User = Schemas['User'];
export type Vote = Schemas['Vote'];

export type ItemKind = Item['kind'];
export type OptionTag = NonNullable<Option['tag']>;
