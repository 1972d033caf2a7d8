import type { Changes, Page, PushResult } from '../../shared/api/wire';

export interface Caller {
  headers: { authorization: string };
}

async function call<Answer>(url: string, init: RequestInit): Promise<Answer> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${response.status} ${await response.text()}`);
  return response.json();
}

export function pushTo(
  url: string,
  { headers }: Caller,
  changes: Partial<Changes>
): Promise<PushResult> {
  return call(`${url}/sync`, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(changes),
  });
}

export function pullFrom(url: string, { headers }: Caller, since?: string): Promise<Page> {
  return call(`${url}/sync${since ? `?since=${since}` : ''}`, { headers });
}

export async function allPages(pull: (since?: string) => Promise<Page>): Promise<Page[]> {
  const pages: Page[] = [];
  do pages.push(await pull(pages.at(-1)?.cursor));
  while (pages.at(-1)?.more);
  return pages;
}
