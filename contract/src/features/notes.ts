import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { defineText, idSchema, timestampSchema } from '../core/fields';
import { definePage, pageRequestSchema } from '../core/paging';

export const maxNoteLength = 4000;

const noteSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  body: z.string(),
  createdAt: timestampSchema,
  /** Equals `createdAt` until the note is edited. */
  updatedAt: timestampSchema,
});
export type Note = z.output<typeof noteSchema>;

export const noteFormSchema = z.object({ body: defineText(maxNoteLength) });

export const noteEndpoints = {
  listNotes: {
    method: 'GET',
    path: '/devices/:deviceId/notes',
    summary: "A device's notes, newest first",
    permission: 'signedIn',
    input: pageRequestSchema.extend({ deviceId: idSchema }),
    response: definePage(noteSchema),
  },
  createNote: {
    method: 'POST',
    path: '/devices/:deviceId/notes',
    summary: 'Add a note to a device',
    permission: 'note.update',
    input: noteFormSchema.extend({ deviceId: idSchema }),
    response: noteSchema,
    creates: true,
  },
  updateNote: {
    method: 'PATCH',
    path: '/notes/:id',
    summary: "Edit one of the caller's own notes",
    permission: 'note.update',
    input: noteFormSchema.extend({ id: idSchema }),
    response: noteSchema,
  },
  deleteNote: {
    method: 'DELETE',
    path: '/notes/:id',
    summary: "Delete one of the caller's own notes",
    permission: 'note.update',
    input: z.object({ id: idSchema }),
    response: z.void(),
  },
} as const satisfies EndpointTable;
