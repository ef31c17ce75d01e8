import type { Settings } from '../config/settings';
import { createEngines } from '../engines';
import type { Adapters } from '../services/interfaces';
import { createAppleKeySet, createAppleTokenVerifier } from './appleTokenVerifier';
import { createChatModel } from './chatModel';
import { findFliteVoice } from './fliteVoice';
import { createSmtpMailer } from './smtpMailer';

/** The real adapters. A store release adds its `purchaseVerifier`. */
export function createAdapters(settings: Settings): Adapters {
  return {
    getTime: () => Date.now(),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    appleTokenVerifier: createAppleTokenVerifier(settings.APPLE_CLIENT_ID, createAppleKeySet()),
    voice: findFliteVoice(),
    chatModel: settings.TUTOR_URL ? createChatModel(settings.TUTOR_URL, settings.TUTOR_MODEL) : undefined,
    createEngines,
  };
}
