import type { Outlook } from '@seasick/core/api';
import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { passages } from './passages';

export const passageOutlooks = sqliteTable(
  'passage_outlooks',
  {
    passageId: text()
      .notNull()
      .references(() => passages.id, { onDelete: 'cascade' }),
    positionKey: text().notNull(),
    outlook: text({ mode: 'json' }).$type<Outlook>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.passageId, table.positionKey] })],
);
