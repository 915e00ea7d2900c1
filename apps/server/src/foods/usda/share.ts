import type {Request} from 'express';
import {trySpend, type Allowance} from '../../limits/allowance';
import type {Services} from '../../services';

const LOOK_UPS: Allowance = {
  code: 'too_many_look_ups',
  most: 100,
  of: 'USDA look-ups',
  per: 'hour',
};

/** All users share the operator's hourly quota, so each gets only a part of it. */
export const usdaShare =
  ({db, gate}: Services) =>
  (request: Request) =>
    gate.asCaller(request, id => trySpend(db.query, LOOK_UPS, id));
