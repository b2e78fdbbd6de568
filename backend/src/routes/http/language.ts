import type { Language } from '@dodam/domain/rules/language';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

export const languageOf = ({ headers }: FastifyRequest): Language =>
  headers['accept-language'] && new Negotiator({ headers }).language(['en', 'ko']) === 'ko' ? 'ko' : 'en';
