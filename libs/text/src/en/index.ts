import admin from './admin.json';
import audit from './audit.json';
import chat from './chat.json';
import common from './common.json';
import insights from './insights.json';
import media from './media.json';
import rooms from './rooms.json';
import server from './server.json';
import settings from './settings.json';
import signIn from './signIn.json';

export const en = { admin, audit, chat, common, insights, media, rooms, server, settings, signIn };
