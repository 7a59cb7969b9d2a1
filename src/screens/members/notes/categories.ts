import type { NoteCategory } from '../../../api/memberNotes';
import type { Tone } from '../../../theme';

export const NOTE_CATEGORIES: Record<NoteCategory, { label: string; tone: Tone }> = {
  general: { label: 'General', tone: 'neutral' },
  billing: { label: 'Billing', tone: 'warning' },
  service: { label: 'Service', tone: 'info' },
  incident: { label: 'Incident', tone: 'danger' },
};
