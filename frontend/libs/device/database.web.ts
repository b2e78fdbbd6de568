import { browserStore } from './browserStore';

export const database = browserStore('dodam.data.');
