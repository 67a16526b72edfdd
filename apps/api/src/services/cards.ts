import { DEFAULT_CARD, type CardInput, type OwnCard } from '@tiebeam/contracts';
import type { Pool } from 'pg';
import { findCard, upsertCard } from '../db/cards';
import { runTransaction, type Queryable } from '../db/pool';
import { lockUser } from '../db/users';
import { requireOwnMedia } from './media';

export async function getCard(client: Queryable, userId: string): Promise<OwnCard> {
  const card = (await findCard(client, userId)) ?? DEFAULT_CARD;
  return { userId, ...card };
}

/** A field that `input` omits keeps its value. */
export async function saveCard(pool: Pool, userId: string, input: CardInput): Promise<OwnCard> {
  return runTransaction(pool, async (client) => {
    await lockUser(client, userId);
    if (input.logoKey) await requireOwnMedia(client, userId, [input.logoKey], 'photo', 'logoKey');

    const card = { ...(await getCard(client, userId)), ...input };
    await upsertCard(client, userId, card);
    return card;
  });
}
