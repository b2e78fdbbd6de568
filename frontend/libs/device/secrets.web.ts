import { browserStore } from './browserStore';

export const secrets = browserStore('dodam.secret.');
