import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

export const WRITE_BATCH_SIZE = 200;
const MAX_CONCURRENT_ACTION_COUNT = 20;

/** Yields the results of `query` in non-empty pages. The caller may change or delete them. */
export async function* readPages(
  query: Query,
  pageSize: number,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  const pageQuery = query.limit(pageSize);
  let page = (await pageQuery.get()).docs;
  while (page.length > 0) {
    yield page;
    page = page.length < pageSize ? [] : (await pageQuery.startAfter(page.at(-1)).get()).docs;
  }
}

export async function deleteDocuments(query: Query): Promise<void> {
  for await (const page of readPages(query.select(), WRITE_BATCH_SIZE)) {
    const batch = query.firestore.batch();
    page.forEach(snapshot => batch.delete(snapshot.ref));
    await batch.commit();
  }
}

/** Runs `action` on every result of `query`, and only then rejects if any of them failed. */
export async function processDocuments(
  query: Query,
  action: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  for await (const page of readPages(query, MAX_CONCURRENT_ACTION_COUNT)) {
    const results = await Promise.allSettled(page.map(async snapshot => action(snapshot)));
    errors.push(
      ...results.flatMap(result => (result.status === 'rejected' ? [result.reason] : [])),
    );
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} documents failed, first with: ${errors[0]}`);
  }
}
