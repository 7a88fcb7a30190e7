rules_version = '2';

// No rule allows a client write. Every write goes through a callable that checks the owner.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    match /entitlements/{uid} {
      allow get: if isUser(uid);
    }
  }
}
