import { DEFAULT_CARD, type Card, type CardInput } from '@tiebeam/contracts';
import type { Pool } from 'pg';
import { findCard, upsertCard } from '../db/cards';
import { runTransaction, type Queryable } from '../db/pool';
import { lockUser } from '../db/users';
import { requireOwnMedia } from './media';

export async function getCard(client: Queryable, userId: string): Promise<Card> {
  return (await findCard(client, userId)) ?? DEFAULT_CARD;
}

/** A field that `input` omits keeps its value. */
export async function saveCard(pool: Pool, userId: string, input: CardInput): Promise<Card> {
  return runTransaction(pool, async (client) => {
    await lockUser(client, userId);
    if (input.logoKey) await requireOwnMedia(client, userId, [input.logoKey], 'photo', 'logoKey');

    const card = { ...(await getCard(client, userId)), ...input };
    await upsertCard(client, userId, card);
    return card;
  });
}
