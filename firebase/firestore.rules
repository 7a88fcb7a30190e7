rules_version = '2';

// No rule allows a client write. Every write goes through a callable that checks the owner.
// Marks, reports, quotas, bans and reflection flags have no rule, so no client can read them.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    match /posts/{postId} {
      // Expiry is left to the query and the sweep: no query can satisfy a rule on request.time.
      function isPublic() {
        return request.auth != null && resource.data.status == 'approved';
      }

      function isAuthor() {
        return request.auth != null
          && isUser(get(/databases/$(database)/documents/postAuthors/$(postId)).data.authorUid);
      }

      allow get: if isPublic() || isAuthor();
      allow list: if isPublic() && request.query.limit <= 50;
    }

    // Separate from the post, because a rule cannot hide one field of a readable document.
    match /postAuthors/{postId} {
      allow read: if isUser(resource.data.authorUid);
    }

    match /entitlements/{uid} {
      allow get: if isUser(uid);
    }
  }
}
