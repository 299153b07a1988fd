rules_version = '2';

// Only a document's owner writes it. Whatever is not allowed here is the server's alone. See docs/security.md.
service cloud.firestore {
  match /databases/{database}/documents {
    function me() {
      return request.auth.uid;
    }

    // Read from the Agent and not from the token, so that a removal takes effect at once.
    function caller() {
      return get(/databases/$(database)/documents/agents/$(me())).data;
    }

    function isActive() {
      return request.auth != null && caller().active;
    }

    function isMember(workspaceId) {
      return isActive() && caller().workspaceId == workspaceId;
    }

    function incoming() {
      return request.resource.data;
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, longest) {
      return value is string && value.size() > 0 && value.size() <= longest;
    }

    function isTextOrNull(value, longest) {
      return value == null || isText(value, longest);
    }

    function isList(value, longest) {
      return value is list && value.size() <= longest;
    }

    function isIntBetween(value, least, most) {
      return value is int && value >= least && value <= most;
    }

    function contactPath(contactId) {
      return /databases/$(database)/documents/contacts/$(contactId);
    }

    match /workspaces/{workspaceId} {
      // Sign-in looks the code up before anyone is signed in.
      allow get: if true;

      match /settings/team {
        allow get: if isMember(workspaceId);
      }

      // One reservation per phone number keeps numbers unique. It comes and goes with its contact.
      match /numbers/{number} {
        function holdsNumber(contact) {
          return contact.workspaceId == workspaceId && number in contact.phones;
        }

        allow get: if isMember(workspaceId);
        allow create: if isMember(workspaceId)
          && hasExactly(incoming(), ['contactId'])
          && getAfter(contactPath(incoming().contactId)).data.createdBy == me()
          && holdsNumber(getAfter(contactPath(incoming().contactId)).data);
        allow delete: if isMember(workspaceId)
          && get(contactPath(resource.data.contactId)).data.createdBy in [me(), null]
          && (!existsAfter(contactPath(resource.data.contactId))
            || !holdsNumber(getAfter(contactPath(resource.data.contactId)).data));
      }
    }

    match /agents/{agentId} {
      function isSelf() {
        return isActive() && me() == agentId;
      }

      // A removed agent may still read their own document: it is how their phone learns to clear itself.
      allow read: if request.auth != null && me() == agentId;
      allow read: if isMember(resource.data.workspaceId);
      allow update: if isSelf()
        && changesOnly(['status', 'chosenStatus', 'statusUpdatedAt'])
        && incoming().status in ['available', 'busy', 'away', 'offline', 'onCall']
        && incoming().chosenStatus in ['available', 'busy', 'away', 'offline']
        && incoming().statusUpdatedAt == request.time;

      match /pushTokens/current {
        allow get, delete: if isSelf();
        allow create, update: if isSelf()
          && hasExactly(incoming(), ['token', 'deviceModel', 'updatedAt'])
          && isText(incoming().token, 1400)
          && isTextOrNull(incoming().deviceModel, 200)
          && incoming().updatedAt == request.time;
      }

      match /preferences/current {
        allow get: if isSelf();
        allow create, update: if isSelf()
          && incoming().keys().hasOnly(['messageAlerts', 'missedCallAlerts', 'showPreviews', 'audioOutput', 'callsSeenAt'])
          && incoming().get('messageAlerts', true) is bool
          && incoming().get('missedCallAlerts', true) is bool
          && incoming().get('showPreviews', true) is bool
          && incoming().get('audioOutput', 'earpiece') in ['earpiece', 'speaker']
          && incoming().get('callsSeenAt', 0) is number;
      }

      match /readMarkers/{conversationId} {
        allow read: if isSelf();
        allow create, update: if isSelf()
          && hasExactly(incoming(), ['seenCount'])
          && isIntBetween(incoming().seenCount, 0, 1000000000);
      }
    }

    match /contacts/{contactId} {
      function reservation(number) {
        return /databases/$(database)/documents/workspaces/$(caller().workspaceId)/numbers/$(number);
      }

      function isReserved(numbers, index) {
        return numbers.size() <= index
          || (numbers[index].matches('[+]?[0-9]{3,15}') && getAfter(reservation(numbers[index])).data.contactId == contactId);
      }

      function isFreed(numbers, index) {
        return numbers.size() <= index || !existsAfter(reservation(numbers[index]));
      }

      function reserves(numbers) {
        return isReserved(numbers, 0) && isReserved(numbers, 1) && isReserved(numbers, 2) && isReserved(numbers, 3);
      }

      function frees(numbers) {
        return isFreed(numbers, 0) && isFreed(numbers, 1) && isFreed(numbers, 2) && isFreed(numbers, 3);
      }

      function isMyContact(contact) {
        return hasExactly(contact, ['workspaceId', 'name', 'phones', 'email', 'handles', 'notes', 'createdBy',
            'updatedAt', 'sortName', 'searchKeys', 'handleKeys'])
          && isMember(contact.workspaceId)
          && contact.createdBy == me()
          && contact.updatedAt == request.time
          && isText(contact.name, 200)
          && contact.sortName is string && contact.sortName.size() <= 200
          && isTextOrNull(contact.email, 320)
          && isTextOrNull(contact.notes, 4000)
          && isList(contact.phones, 4)
          && isList(contact.handles, 10)
          && isList(contact.handleKeys, 15)
          && isList(contact.searchKeys, 300);
      }

      // Saving first checks whether an earlier try got through.
      allow get: if isActive() && resource == null;
      allow read: if isMember(resource.data.workspaceId);
      allow create: if isMyContact(incoming()) && incoming().handles == [] && reserves(incoming().phones);
      // The first editor adopts a contact that has no owner.
      allow update: if isMyContact(incoming())
        && resource.data.createdBy in [me(), null]
        && incoming().workspaceId == resource.data.workspaceId
        && incoming().handles == resource.data.handles
        && reserves(incoming().phones.removeAll(resource.data.phones))
        && frees(resource.data.phones.removeAll(incoming().phones));
      allow delete: if isMember(resource.data.workspaceId)
        && resource.data.createdBy == me()
        && frees(resource.data.phones);
    }

    match /conversations/{conversationId} {
      function conversationPath() {
        return /databases/$(database)/documents/conversations/$(conversationId);
      }

      function conversation() {
        return get(conversationPath()).data;
      }

      function mayRead(data) {
        return isMember(data.workspaceId)
          && (data.state in ['unassigned', 'closed'] || caller().isSupervisor || data.assigneeId == me());
      }

      allow read: if mayRead(resource.data);
      // The assignee closes, reopens or releases it, and any member may claim an unassigned one.
      allow update: if isMember(resource.data.workspaceId)
        && (resource.data.state == 'unassigned' || resource.data.assigneeId == me())
        && changesOnly(['state', 'assigneeId'])
        && ((incoming().state == 'unassigned' && incoming().assigneeId == null)
          || (incoming().state == 'open' && incoming().assigneeId == me())
          || (incoming().state == 'closed' && incoming().assigneeId == me() && resource.data.waitingSince == null));

      match /messages/{messageId} {
        function isMine(message, extraFields) {
          return message.keys().hasOnly(
              ['conversationId', 'clientId', 'authorId', 'direction', 'kind', 'sentAt'].concat(extraFields))
            && messageId.matches('[A-Za-z0-9-]{1,64}')
            && message.conversationId == conversationId
            && message.clientId == messageId
            && message.authorId == me()
            && message.sentAt == request.time;
        }

        function isReplyWith(message, fields) {
          return isMine(message, ['delivery', 'attempt'].concat(fields));
        }

        function isWriting(text) {
          return isText(text, 4000) && text.trim().size() > 0;
        }

        function isMedia(media) {
          return media.keys().hasOnly(['mimeType', 'size', 'fileName', 'levels'])
            && conversation().channel != 'sms'
            && isText(media.mimeType, 200)
            && isIntBetween(media['size'], 1, 5242880)
            && isTextOrNull(media.get('fileName', null), 200)
            && isList(media.get('levels', []), 64);
        }

        function hasReplyContent(message) {
          return message.kind == 'text'
            ? isReplyWith(message, ['text']) && isWriting(message.text)
            : message.kind == 'audio'
            ? isReplyWith(message, ['media', 'audioUrl', 'durationSec'])
              && isMedia(message.media)
              && isIntBetween(message.durationSec, 1, 300)
              && message.audioUrl == 'conversations/' + conversationId + '/messages/' + messageId + '/media'
            : message.kind == 'template'
            ? isReplyWith(message, ['text', 'template'])
              && isWriting(message.text)
              && hasExactly(message.template, ['name', 'language', 'parameters'])
              && isText(message.template.name, 512)
              && isText(message.template.language, 10)
              && isList(message.template.parameters, 20)
            : message.kind in ['image', 'file'] && isReplyWith(message, ['media']) && isMedia(message.media);
        }

        function isReply(message) {
          return conversation().state == 'open'
            && conversation().assigneeId == me()
            && message.delivery == 'pending'
            && message.attempt == 1
            && hasReplyContent(message);
        }

        // An assignment is written only together with the claim or release that it reports.
        function isInternal(message) {
          return message.direction == 'internal' && (message.kind == 'note'
            ? isMine(message, ['text']) && isWriting(message.text)
            : message.kind == 'assignment'
              && isMine(message, ['assigneeId'])
              && message.assigneeId != conversation().assigneeId
              && message.assigneeId == getAfter(conversationPath()).data.assigneeId);
        }

        allow read: if mayRead(conversation());
        allow create: if mayRead(conversation())
          && (incoming().direction == 'out' ? isReply(incoming()) : isInternal(incoming()));
        allow update: if mayRead(conversation())
          && resource.data.authorId == me()
          && resource.data.delivery == 'failed'
          && changesOnly(['attempt'])
          && incoming().attempt == resource.data.attempt + 1;

        match /media/{chunk} {
          function messagePath() {
            return /databases/$(database)/documents/conversations/$(conversationId)/messages/$(messageId);
          }

          allow read: if mayRead(conversation());
          // Uploaded ahead of their message, and fixed once it exists.
          allow create, update: if mayRead(conversation())
            && conversation().state == 'open'
            && conversation().assigneeId == me()
            && !exists(messagePath())
            && chunk.matches('[0-5]')
            && hasExactly(incoming(), ['bytes'])
            && incoming().bytes is bytes
            && incoming().bytes.size() <= 900000
            && int(chunk) * 900000 + incoming().bytes.size() <= 5242880;
        }
      }
    }

    match /quickReplies/{replyId} {
      function isMyReply(reply) {
        return isMember(reply.workspaceId) && reply.authorId == me();
      }

      allow read: if isMember(resource.data.workspaceId);
      allow create, update: if (resource == null || isMyReply(resource.data))
        && isMyReply(incoming())
        && hasExactly(incoming(), ['workspaceId', 'authorId', 'shortcut', 'text'])
        && isText(incoming().shortcut, 30)
        && isText(incoming().text, 4000);
      allow delete: if resource == null ? isActive() : isMyReply(resource.data);
    }

    match /callBacks/{callBackId} {
      allow read: if isMember(resource.data.workspaceId);
      allow update: if isMember(resource.data.workspaceId)
        && resource.data.state == 'waiting'
        && resource.data.takenBy in [me(), null]
        && changesOnly(['state', 'takenBy'])
        && ((incoming().state == 'waiting' && incoming().takenBy in [me(), null])
          || (incoming().state == 'dismissed' && incoming().takenBy == me()));
    }

    match /callRecords/{recordId} {
      allow read: if isMember(resource.data.workspaceId);
      // The id names the agent, so this also covers overwriting the PBX's version of their own call.
      allow create, update: if isMember(incoming().workspaceId)
        && hasExactly(incoming(), ['workspaceId', 'agentId', 'callId', 'contactId', 'contactName', 'number',
            'direction', 'result', 'startedAt', 'durationSec'])
        && incoming().agentId == me()
        && incoming().callId.matches('[0-9a-f-]{36}')
        && recordId == me() + '_' + incoming().callId
        && isTextOrNull(incoming().contactId, 128)
        && isTextOrNull(incoming().contactName, 200)
        && incoming().number.matches('[+]?[0-9*#]{0,32}')
        && incoming().direction in ['in', 'out']
        && incoming().result in ['answered', 'missed', 'declined', 'failed']
        && incoming().startedAt is timestamp
        && isIntBetween(incoming().durationSec, 0, 604800);
    }

    match /notifications/{alertId} {
      allow read: if isActive() && resource.data.recipientId == me();
    }
  }
}
