import * as api from '@dodam/domain/endpoints/account/auth';
import { sendCode } from '../../services/account/codes';
import { endSession, refresh, signIn } from '../../services/account/sessions';
import { route } from '../route';

export const authRoutes = [
  route(api.requestCode, ({ ctx, body, address, language }) =>
    sendCode(ctx, body.contact, { address, language }),
  ),
  route(api.verifyCode, ({ ctx, body }) => signIn(ctx, body)),
  route(api.refreshTokens, ({ ctx, body }) => refresh(ctx, body.refreshToken)),
  route(api.signOut, ({ ctx, actor }) => endSession(ctx, actor)),
];
