rules_version = '2';

// What is not named here is closed to every client. Roles, status, policies, messages and keys are written only by the server.
service cloud.firestore {
	match /databases/{database}/documents {
		match /orgs/{orgId} {
			function me() {
				return request.auth.token.memberId;
			}

			function isMyLiveDevice(device) {
				return device.authUserId == request.auth.uid
					&& device.memberId == me()
					&& (device.expiresAt == null || device.expiresAt > request.time);
			}

			// First look-up. Suspension, removal and revocation delete the device, which ends a token that has not yet expired.
			function isMember() {
				return request.auth.token.orgId == orgId
					&& isMyLiveDevice(get(/databases/$(database)/documents/orgs/$(orgId)/devices/$(request.auth.token.deviceId)).data);
			}

			// Second look-up.
			function isParticipant(conversationId) {
				return isMember() && exists(/databases/$(database)/documents/orgs/$(orgId)/participants/$(conversationId + '-' + me()));
			}

			function isOwner(memberId) {
				return memberId == me() && isMember();
			}

			function written() {
				return request.resource.data;
			}

			function stored() {
				return resource == null ? {} : resource.data;
			}

			function hasExactly(fields) {
				return written().keys().toSet() == fields.toSet();
			}

			// A message's time can be a little ahead of the clock of the server that checks this write.
			function isPast(time) {
				return time is timestamp && time <= request.time + duration.value(1, 'm');
			}

			allow get: if isMember();

			match /members/{memberId} {
				allow read: if isMember();
			}

			match /departments/{departmentId} {
				allow read: if isMember();
			}

			match /emailChanges/{memberId} {
				allow get: if isOwner(memberId);
			}

			// A device may see that its own document is gone: that is its cue to wipe itself.
			match /devices/{deviceId} {
				allow get: if request.auth.token.orgId == orgId
					&& request.auth.token.deviceId == deviceId
					&& (resource == null || isMyLiveDevice(resource.data));
			}

			match /inbox/{entryId} {
				allow read: if isOwner(resource.data.memberId);
			}

			match /settings/{memberId} {
				function isClockTimeOrNull(time) {
					return time == null || time.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
				}

				allow get: if isOwner(memberId);
				allow create, update: if isOwner(memberId)
					&& hasExactly(['notifyMode', 'quietStart', 'quietEnd', 'timeZone', 'sendReceipts'])
					&& written().notifyMode in ['all', 'mentionsDirect', 'off']
					&& isClockTimeOrNull(written().quietStart)
					&& isClockTimeOrNull(written().quietEnd)
					&& (written().timeZone == null || written().timeZone.matches('[A-Za-z0-9_+:/-]{1,64}'))
					&& written().sendReceipts is bool;
			}

			match /moods/{entryId} {
				// Rules know no time zones, so a date is today from its start at UTC+14 until its end at UTC-12.
				function isToday(date) {
					let midnight = timestamp.date(int(date[0:4]), int(date[5:7]), int(date[8:10]));
					return request.time >= midnight - duration.value(14, 'h') && request.time < midnight + duration.value(36, 'h');
				}

				// The id decides, not the document, so that nobody learns whether a colleague has answered.
				allow get: if isOwner(entryId.replace('_[0-9]{4}-[0-9]{2}-[0-9]{2}$', ''));
				allow create: if isOwner(written().memberId)
					&& hasExactly(['memberId', 'date', 'score'])
					&& written().date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
					&& entryId == me() + '_' + written().date
					&& isToday(written().date)
					&& written().score is int
					&& written().score in [1, 2, 3, 4, 5];
			}

			match /presence/{memberId} {
				// A device renews only its own lease, but may drop any.
				function renewsOnlyOwnLease(leases) {
					let change = leases.diff(stored().get('leases', {}));
					let renewed = change.addedKeys().union(change.changedKeys());
					return renewed.size() == 0
						|| (renewed.hasOnly([request.auth.token.deviceId]) && leases[request.auth.token.deviceId] == request.time);
				}

				allow read: if isMember();
				allow create, update: if isOwner(memberId)
					&& written().keys().hasOnly(['lastSeenAt', 'leases'])
					&& written().lastSeenAt == request.time
					&& written().get('leases', {}).size() <= 100
					&& renewsOnlyOwnLease(written().get('leases', {}));
			}

			match /participants/{participantId} {
				allow read: if isOwner(resource.data.memberId);
				allow update: if isOwner(resource.data.memberId)
					&& written().diff(resource.data).affectedKeys().hasOnly(['lastReadAt', 'muted', 'pinned', 'updatedAt'])
					&& written().updatedAt in [request.time, resource.data.updatedAt]
					&& isPast(written().lastReadAt)
					&& written().muted is bool
					&& written().pinned is bool;
			}

			match /conversations/{conversationId} {
				allow read: if me() in resource.data.memberIds && isMember();

				match /messages/{messageId} {
					allow read: if isParticipant(conversationId);
				}

				match /signals/{memberId} {
					allow read: if isParticipant(conversationId);
					allow create, update: if memberId == me()
						&& isParticipant(conversationId)
						&& written().keys().hasOnly(['readAt', 'typingAt'])
						&& (written().get('readAt', null) == null || isPast(written().readAt))
						&& written().get('typingAt', null) in [null, request.time, stored().get('typingAt', null)];
				}
			}
		}
	}
}
