export { useDraftActions, useDrafts, type DraftSummary } from './useDrafts';
