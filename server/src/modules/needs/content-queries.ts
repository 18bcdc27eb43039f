import { sql, type RawBuilder } from 'kysely';

/** For a query that has the table `needs`. */
export function selectNeedPhotoIds(): RawBuilder<string[]> {
  return sql`array(select photo_id from need_photos where need_id = needs.id order by position)`;
}

/** For a query that has the table `needs`. Only its client still sees a hidden need's title. */
export function selectVisibleTitle(viewerId: string): RawBuilder<string> {
  return sql`case
    when needs.hidden_reason is not null and needs.client_id <> ${viewerId} then ''
    else needs.title
  end`;
}
