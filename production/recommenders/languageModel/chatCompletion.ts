import * as v from 'valibot';
import type { LanguageModelSettings } from './settings';

export interface ChatMessage {
  role: 'system' | 'user';
  content: string;
}

const MAX_RESPONSE_BYTES = 256 * 1024;

const completionSchema = v.object({
  choices: v.looseTuple([v.object({ message: v.object({ content: v.string() }) })]),
});

async function readLimitedBody(response: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new Error(`The response from LLM_URL exceeds ${MAX_RESPONSE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** Calls an OpenAI-compatible chat API and returns the JSON object that the model wrote. */
export async function requestJsonCompletion(
  { completionsUrl, modelName, apiKey }: LanguageModelSettings,
  messages: ChatMessage[],
  signal: AbortSignal,
): Promise<unknown> {
  const response = await fetch(completionsUrl, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
    },
    body: JSON.stringify({ model: modelName, messages, response_format: { type: 'json_object' } }),
    redirect: 'error',
    signal,
  });
  const body = await readLimitedBody(response);
  if (!response.ok) throw new Error(`LLM_URL responded with HTTP status ${response.status}`);

  const { content } = v.parse(completionSchema, JSON.parse(body)).choices[0].message;
  // Servers that ignore `response_format` let the model put a code fence or prose around the object.
  return JSON.parse(content.slice(content.indexOf('{'), content.lastIndexOf('}') + 1));
}
