import type { Endpoints } from '../endpoint';

export const classEndpoints = {} satisfies Endpoints;
