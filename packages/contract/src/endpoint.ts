import type * as v from 'valibot';

export interface Endpoint {
  /** GET takes its input from the query string and POST from a JSON body. */
  method: 'GET' | 'POST';
  path: string;
  input: v.GenericSchema;
  /** How long a client waits for the whole response, where the default is too short. */
  timeoutMs?: number;
  /** Replaces the server's default limit of 2 MiB. */
  maxBodyBytes?: number;
}

/** For an endpoint that moves much data or calls a slow service. */
export const LONG_TIMEOUT_MS = 60_000;

export interface JsonEndpoint extends Endpoint {
  output: v.GenericSchema;
}

/** Answers with one JSON value a line. A failure after the first line is a last line with an error body. */
export interface StreamEndpoint extends Endpoint {
  chunk: v.GenericSchema;
}

export interface FileEndpoint extends Endpoint {
  contentType: string;
}

export type Endpoints = Record<string, JsonEndpoint | StreamEndpoint | FileEndpoint>;

export type RequestInput<E extends Endpoint> = v.InferInput<E['input']>;
export type ParsedInput<E extends Endpoint> = v.InferOutput<E['input']>;
export type Output<E extends JsonEndpoint> = v.InferOutput<E['output']>;
export type Chunk<E extends StreamEndpoint> = v.InferOutput<E['chunk']>;
