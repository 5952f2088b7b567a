import { notFound } from '@resource-booking/domain/refusal';

/** The first row of a statement, or a 404 that names what was looked for. */
export const found =
  (what: string) =>
  <Row>([row]: Row[]): Row => {
    if (!row) throw notFound(what);
    return row;
  };
