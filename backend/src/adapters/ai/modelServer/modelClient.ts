import OpenAI from 'openai';
import { z } from 'zod';

/** Leaves time to report the failure within the app's timeout of 15 s. */
const DEFAULT_TIMEOUT_MS = 13_000;

/** The client requires a key. A server without authentication ignores it. */
const PLACEHOLDER_API_KEY = 'none';

export interface ModelServerOptions {
  /** Includes the version, as in `http://localhost:11434/v1`. */
  baseUrl: string;
  model: string;
  apiKey?: string;
  timeoutMs?: number;
}

export interface ChatMessage {
  role: 'user' | 'assistant';
  content: string;
}

interface Prompt<Reply> {
  replyName: string;
  replySchema: z.ZodType<Reply>;
  instructions: string;
  history?: ChatMessage[];
  text: string;
  /** JPEG images. */
  photos?: Buffer[];
}

export interface ModelClient {
  /** Rejects on an HTTP error, a timeout or a reply that fails `replySchema`. */
  requestReply: <Reply>(prompt: Prompt<Reply>) => Promise<Reply>;
}

function toImagePart(photo: Buffer): OpenAI.ChatCompletionContentPartImage {
  return { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${photo.toString('base64')}` } };
}

export function createModelClient({
  baseUrl,
  model,
  apiKey = PLACEHOLDER_API_KEY,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ModelServerOptions): ModelClient {
  const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0 });
  return {
    async requestReply({ replyName, replySchema, instructions, history = [], text, photos = [] }) {
      const completion = await client.chat.completions.create(
        {
          model,
          messages: [
            { role: 'system', content: instructions },
            ...history,
            { role: 'user', content: [{ type: 'text', text }, ...photos.map(toImagePart)] },
          ],
          response_format: {
            type: 'json_schema',
            json_schema: { name: replyName, schema: z.toJSONSchema(replySchema) },
          },
        },
        // Unlike the client's `timeout` option, a signal also limits the time to read the body.
        { signal: AbortSignal.timeout(timeoutMs) },
      );
      return replySchema.parse(JSON.parse(completion.choices[0]?.message.content ?? ''));
    },
  };
}
