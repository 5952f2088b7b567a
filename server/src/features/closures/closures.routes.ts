import { endpoints } from '@resource-booking/domain/contract/endpoints';
import { answerCreated, type Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';
import { previewClosure } from './bookings-inside.service';
import { addClosure, editClosure, listClosures, removeClosure, showClosure } from './closures.service';

export function closureRoutes(route: Route, services: Services): void {
  route(endpoints.listClosures, ({ caller, query }) => listClosures(services, caller, query));
  route(endpoints.readClosure, ({ caller, params }) => showClosure(services, caller, params.id));
  route(
    endpoints.previewClosure,
    ({ caller, body, query }) => previewClosure(services, caller, body, query),
    {
      onlyReads: true,
    },
  );
  route(endpoints.createClosure, (call) => answerCreated(call, addClosure(services, call.caller, call.body)));
  route(endpoints.editClosure, ({ caller, params, body }) => editClosure(services, caller, params.id, body));
  route(endpoints.deleteClosure, ({ caller, params }) => removeClosure(services, caller, params.id));
}
