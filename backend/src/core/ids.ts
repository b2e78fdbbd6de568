import { v7 } from 'uuid';

/** Ids rise with time, which keeps indexes compact and breaks ties between rows of one instant. */
export const newId = (): string => v7();
