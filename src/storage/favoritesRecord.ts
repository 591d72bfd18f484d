import * as v from 'valibot';
import type {FavoriteHost} from '../domain/favorite';
import {parseRecord} from './parseRecord';
import type {RecordDefinition} from './RecordRepository';

const favoriteSchema = v.object({
  id: v.string(),
  host: v.string(),
  label: v.nullable(v.string()),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
});

function recoverFavorites(text: string): FavoriteHost[] {
  const items = parseRecord(v.array(v.unknown()), text) ?? [];
  return items.filter(item => v.is(favoriteSchema, item));
}

export const FAVORITES_RECORD: RecordDefinition<readonly FavoriteHost[]> = {
  key: 'favorites',
  schema: v.array(favoriteSchema),
  defaultValue: [],
  recoverValue: recoverFavorites,
};
