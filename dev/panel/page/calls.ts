import { useEffect, useState } from 'react';

const POLL_MILLISECONDS = 1000;

export function post(path: string, body: object): Promise<Response> {
  return fetch(path, {
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json' },
    method: 'POST',
  });
}

export function usePolled<Answer>(path: string): Answer | undefined {
  const [answer, setAnswer] = useState<Answer>();
  useEffect(() => {
    // While the server restarts, the last answer stands.
    const read = (): unknown =>
      fetch(path).then(
        async (response) => setAnswer(await response.json()),
        () => undefined,
      );
    const timer = setInterval(read, POLL_MILLISECONDS);
    read();
    return () => clearInterval(timer);
  }, [path]);
  return answer;
}
