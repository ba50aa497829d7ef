import admin from './admin.json' with { type: 'json' };
import audit from './audit.json' with { type: 'json' };
import chat from './chat.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import insights from './insights.json' with { type: 'json' };
import media from './media.json' with { type: 'json' };
import rooms from './rooms.json' with { type: 'json' };
import server from './server.json' with { type: 'json' };
import settings from './settings.json' with { type: 'json' };
import signIn from './signIn.json' with { type: 'json' };

export const en = { admin, audit, chat, common, insights, media, rooms, server, settings, signIn };
