import * as api from '@dodam/domain/endpoints/account/household';
import { createAddress, editAddress, forgetAddress, myAddresses } from '../../services/account/addresses';
import {
  createChild,
  editCareCard,
  editChild,
  forgetChild,
  myChildren,
  readCareCard,
} from '../../services/account/children';
import { route } from '../route';

export const householdRoutes = [
  route(api.listChildren, ({ ctx, actor, query }) => myChildren(ctx, actor, query)),
  route(api.addChild, ({ ctx, actor, body }) => createChild(ctx, actor, body)),
  route(api.saveChild, ({ ctx, actor, params, body }) => editChild(ctx, actor, params.id, body)),
  route(api.removeChild, ({ ctx, actor, params }) => forgetChild(ctx, actor, params.id)),
  route(api.getCareCard, ({ ctx, actor, params }) => readCareCard(ctx, actor, params.id)),
  route(api.saveCareCard, ({ ctx, actor, params, body }) => editCareCard(ctx, actor, params.id, body)),
  route(api.listAddresses, ({ ctx, actor, query }) => myAddresses(ctx, actor, query)),
  route(api.addAddress, ({ ctx, actor, body }) => createAddress(ctx, actor, body)),
  route(api.saveAddress, ({ ctx, actor, params, body }) => editAddress(ctx, actor, params.id, body)),
  route(api.removeAddress, ({ ctx, actor, params }) => forgetAddress(ctx, actor, params.id)),
];
