rules_version = '2';

// Whatever no rule allows is denied, which includes all access to reports, signInCodes, rateLimits
// and tombstones. The numbers repeat domain/limits.ts; tests/rules fails if they differ.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null && request.auth.token.get('email_verified', false) == true;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // Lets the app tell a document that does not exist from one that it may not read.
    function isMissing() {
      return isSignedIn() && resource == null;
    }

    function hasTombstone(kind, targetId) {
      let tombstoneId = kind + ':' + request.auth.uid + ':' + targetId;
      return exists(/databases/$(database)/documents/tombstones/$(tombstoneId));
    }

    // The ID token of a deleted account stays valid for up to an hour.
    function isActiveUser(userId) {
      return isUser(userId) && !hasTombstone('account', userId);
    }

    function hasExactFields(data, fieldNames) {
      return data.keys().toSet() == fieldNames.toSet();
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    // Rules cannot iterate, so the elements are checked as one string.
    function isIdList(value, maxCount) {
      return value is list
        && value.size() <= maxCount
        && value.join(',').matches('([A-Za-z0-9][A-Za-z0-9_-]{0,127}(,|$))*')
        && (value.size() == 0 || value.join(',').split(',') == value);
    }

    // Counts code points, as the schemas in domain/ do. size() counts an emoji twice.
    function isText(value, minLength, maxLength) {
      return value is string
        && value.matches('(?s).{0,' + string(maxLength) + '}')
        && value.trim().matches('(?s).{' + string(minLength) + ',}');
    }

    function isNumberInRange(value, minValue, maxValue) {
      return value is number && value >= minValue && value <= maxValue;
    }

    function isLocalDate(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).day() == int(value[8:10]);
    }

    match /users/{userId} {
      function getEditableUserFields() {
        return ['displayName', 'targetRole', 'narrationOn', 'speechRate', 'blockedUserIds',
          'hasAcceptedGuidelines'];
      }

      function isValidUser(user) {
        return isText(user.displayName, 2, 40)
          && (user.targetRole == null || isText(user.targetRole, 0, 60))
          && user.narrationOn is bool
          && isNumberInRange(user.speechRate, 0.5, 1.5)
          && isIdList(user.blockedUserIds, 500)
          && user.hasAcceptedGuidelines is bool;
      }

      allow get: if isUser(userId);
      allow create: if isActiveUser(userId)
        && hasExactFields(request.resource.data, getEditableUserFields().concat(['authId', 'createdAt']))
        && request.resource.data.authId == userId
        && request.resource.data.createdAt == request.time
        && isValidUser(request.resource.data);
      allow update: if isUser(userId)
        && changesOnly(getEditableUserFields())
        && isValidUser(request.resource.data);
    }

    match /attempts/{attemptId} {
      function isPublished() {
        return isSignedIn() && resource.data.status == 'scored' && resource.data.visibility == 'public';
      }

      // durationSec is the phone's estimate. The analysis measures it, and rejects a long video
      // with a reason that the app can show.
      function isNewAttempt(attempt) {
        return hasExactFields(attempt, ['userId', 'questionId', 'mockInterviewId', 'videoKey',
            'durationSec', 'status', 'visibility', 'practiceDate', 'createdAt'])
          && isId(attempt.questionId)
          && (attempt.mockInterviewId == null || isId(attempt.mockInterviewId))
          && attempt.videoKey == 'users/' + attempt.userId + '/attempts/' + attemptId + '/video.mp4'
          && isNumberInRange(attempt.durationSec, 0, 24 * 60 * 60)
          && attempt.status == 'recorded'
          && attempt.visibility == 'private'
          && isLocalDate(attempt.practiceDate)
          && attempt.createdAt == request.time;
      }

      function isAllowedVisibility(attempt) {
        return attempt.visibility == 'private'
          || (attempt.visibility == 'public' && !attempt.questionId.matches('personal_.*'));
      }

      allow get: if isMissing() || isUser(resource.data.userId) || isPublished();
      allow list: if isUser(resource.data.userId) || (isPublished() && request.query.limit <= 20);
      allow create: if isId(attemptId)
        && isActiveUser(request.resource.data.userId)
        && !hasTombstone('attempt', attemptId)
        && isNewAttempt(request.resource.data);
      allow update: if isUser(resource.data.userId)
        && changesOnly(['visibility'])
        && resource.data.status == 'scored'
        && resource.data.visibility in ['private', 'public']
        && isAllowedVisibility(request.resource.data);
    }

    match /resumes/{resumeId} {
      function isNewResume(resume) {
        return hasExactFields(resume, ['userId', 'fileKey', 'fileName', 'status', 'uploadedAt'])
          && resume.fileKey == 'users/' + resume.userId + '/resumes/' + resumeId
          && isText(resume.fileName, 1, 255)
          && resume.status == 'uploaded'
          && resume.uploadedAt == request.time;
      }

      allow get: if isMissing();
      allow read: if isUser(resource.data.userId);
      allow create: if isId(resumeId)
        && isActiveUser(request.resource.data.userId)
        && !hasTombstone('resume', resumeId)
        && isNewResume(request.resource.data);
    }

    match /portfolios/{userId} {
      function hasValidText(portfolio) {
        return isText(portfolio.get('title', ''), 0, 60) && isText(portfolio.get('intro', ''), 0, 300);
      }

      allow get: if isUser(userId);
      allow create: if isActiveUser(userId)
        && request.resource.data.keys().hasOnly(['userId', 'title', 'intro'])
        && request.resource.data.userId == userId
        && hasValidText(request.resource.data);
      allow update: if isUser(userId)
        && changesOnly(['title', 'intro'])
        && hasValidText(request.resource.data);
    }

    match /mockInterviews/{mockInterviewId} {
      function isNewMockInterview(interview) {
        return hasExactFields(interview, ['userId', 'careerTrack', 'questionIds', 'createdAt'])
          && interview.careerTrack in ['general', 'student', 'software', 'data', 'product',
            'consulting', 'finance', 'careerChange', 'leadership']
          && isIdList(interview.questionIds, 8)
          && interview.questionIds.size() > 0
          && interview.createdAt is timestamp;
      }

      allow get, delete: if isMissing();
      allow read, delete: if isUser(resource.data.userId);
      allow create: if isId(mockInterviewId)
        && isActiveUser(request.resource.data.userId)
        && isNewMockInterview(request.resource.data);
      // The app repeats the write when a response was lost.
      allow update: if isUser(resource.data.userId) && changesOnly([]);
    }

    match /questions/{questionId} {
      allow get: if isMissing();
      allow read: if isUser(resource.data.ownerId);
    }

    match /feedback/{attemptId} {
      allow get: if isMissing();
      allow read: if isUser(resource.data.userId);
    }

    match /userStats/{userId} {
      allow get: if isUser(userId);
    }
  }
}
