import type {Request} from 'express';

/** A request whose body the OpenAPI validator has checked. */
export type JsonRequest<Body, PathParameters = object> = Request<
  PathParameters,
  unknown,
  Body
>;
