rules_version = '2';

// Whatever no rule allows is denied. The bounds mirror domain/limits.ts and domain/documents/.
// A batch looks up at most its trip, one bill and one line, whatever its size.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function hasExactFields(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    // A name needs one character that JavaScript's trim() keeps.
    function isName(value, maxLength) {
      return isText(value, maxLength) && !value.matches('[\\s\\v\\pZ\\x{FEFF}]*');
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isLanguage(value) {
      return value.matches('[a-z]{2,3}');
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isAmount(value) {
      return isInteger(value, 0, 999999999999);
    }

    function isSignedAmount(value) {
      return value is int && value >= -999999999999 && value <= 999999999999;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['displayName', 'language'])
        && isName(request.resource.data.displayName, 40)
        && isLanguage(request.resource.data.language);
    }

    match /scans/{scanId} {
      allow read: if isUser(resource.data.userId);
    }

    match /purchases/{purchaseId} {
      allow read: if isUser(resource.data.userId);
    }

    match /rates/{rateId} {
      allow read: if isSignedIn();
    }

    match /trips/{tripId} {
      function getTrip() {
        return get(/databases/$(database)/documents/trips/$(tripId)).data;
      }

      function getBillPath(billId) {
        return /databases/$(database)/documents/trips/$(tripId)/bills/$(billId);
      }

      function isMember() {
        return isSignedIn() && request.auth.uid in getTrip().memberUserIds;
      }

      function isCaller(memberId) {
        return isSignedIn() && getTrip().memberIdsByUserId[request.auth.uid] == memberId;
      }

      function isActiveMember(memberId) {
        return memberId in getTrip().activeMemberIds;
      }

      function isNewDocument(data) {
        return data.updatedAt == request.time && data.deleted == false;
      }

      // The bill's own rule proves that the caller is its creator.
      function isBillCreatedInBatch(billId, kind) {
        return isId(billId)
          && !exists(getBillPath(billId))
          && getAfter(getBillPath(billId)).data.kind == kind;
      }

      function isBillOpen(billId) {
        let bill = get(getBillPath(billId)).data;
        return bill.status == 'open' && !bill.deleted;
      }

      allow read: if isSignedIn() && request.auth.uid in resource.data.memberUserIds;
      allow update: if isUser(resource.data.creatorId)
        && request.auth.uid in resource.data.memberUserIds
        && changesOnly(['name', 'status', 'updatedAt'])
        && isName(request.resource.data.name, 60)
        && request.resource.data.status in ['open', 'archived']
        && request.resource.data.updatedAt == request.time;

      match /members/{memberId} {
        allow read: if isMember();
      }

      match /settlements/{settlementId} {
        allow read: if isMember();
      }

      match /bills/{billId} {
        function isAdjustment(adjustment) {
          return adjustment.size() == 2
            && adjustment.kind.matches('tax|tip|service|discount|rounding')
            && isSignedAmount(adjustment.amount);
        }

        // Rules have no loops.
        function areAdjustments(items) {
          let count = items.size();
          return items is list && count <= 10
            && (count < 1 || isAdjustment(items[0]))
            && (count < 2 || isAdjustment(items[1]))
            && (count < 3 || isAdjustment(items[2]))
            && (count < 4 || isAdjustment(items[3]))
            && (count < 5 || isAdjustment(items[4]))
            && (count < 6 || isAdjustment(items[5]))
            && (count < 7 || isAdjustment(items[6]))
            && (count < 8 || isAdjustment(items[7]))
            && (count < 9 || isAdjustment(items[8]))
            && (count < 10 || isAdjustment(items[9]));
        }

        function arePageKeysOfTrip(keys) {
          let joinedKeys = keys.join(',');
          return keys.size() <= 10
            && joinedKeys.split(',') == keys
            && !joinedKeys.matches('.*[^,]{301}.*')
            && (joinedKeys + ',').matches('(trips/' + tripId + '/scans/[\\w-]+/[\\w-]+,)+');
        }

        function isBillInput(bill) {
          return (bill.kind + ':' + bill.splitMode).matches('receipt:items|amount:(equal|custom)')
            && isText(bill.merchant, 200)
            && bill.date.matches('\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])')
            && bill.currency.matches('[A-Z]{3}')
            && isActiveMember(bill.payerMemberId)
            && isAmount(bill.total)
            && areAdjustments(bill.adjustments)
            && (bill.chargedAmount == null || isInteger(bill.chargedAmount, 1, 999999999999))
            && (bill.language == null || isLanguage(bill.language))
            && (bill.imageKeys == [] || arePageKeysOfTrip(bill.imageKeys))
            && (bill.scanId == null || isId(bill.scanId));
        }

        function isNewBill(bill) {
          return hasExactFields(bill, [
              'kind', 'splitMode', 'merchant', 'date', 'currency', 'payerMemberId', 'total',
              'adjustments', 'chargedAmount', 'language', 'imageKeys', 'scanId', 'status',
              'unclaimedSharedBy', 'pinnedRateDates', 'revision', 'createdBy', 'createdAt',
              'updatedAt', 'deleted'
            ])
            && isCaller(bill.createdBy)
            && isNewDocument(bill)
            && bill.createdAt == request.time
            && bill.status == 'open'
            && bill.unclaimedSharedBy == []
            && bill.pinnedRateDates == null
            && bill.revision == 1
            && isBillInput(bill);
        }

        allow read: if isMember();
        allow create: if isId(billId) && isNewBill(request.resource.data);
      }

      match /lines/{lineId} {
        function hasAtMostOneTranslation(translations) {
          return translations == {}
            || (translations.size() == 1
              && isLanguage(translations.keys()[0])
              && isText(translations.values()[0], 200));
        }

        function isNewLine(line) {
          return hasExactFields(line, [
              'billId', 'textOriginal', 'translations', 'qty', 'amount', 'discount', 'position',
              'updatedAt', 'deleted'
            ])
            && isNewDocument(line)
            && isText(line.textOriginal, 200)
            && hasAtMostOneTranslation(line.translations)
            && isInteger(line.qty, 1, 999)
            && isSignedAmount(line.amount)
            && isAmount(line.discount)
            && isInteger(line.position, 0, 300)
            && isBillCreatedInBatch(line.billId, 'receipt');
        }

        allow read: if isMember();
        allow create: if isId(lineId) && isNewLine(request.resource.data);
      }

      match /shares/{shareId} {
        function isNewShare(share) {
          return hasExactFields(share, ['billId', 'memberId', 'amount', 'updatedAt', 'deleted'])
            && isNewDocument(share)
            && shareId == share.billId + '_' + share.memberId
            && isActiveMember(share.memberId)
            && isAmount(share.amount)
            && isBillCreatedInBatch(share.billId, 'amount');
        }

        allow read: if isMember();
        allow create: if isId(shareId) && isNewShare(request.resource.data);
      }

      match /claims/{claimId} {
        function isLineOfBill(lineId, billId) {
          let line = get(/databases/$(database)/documents/trips/$(tripId)/lines/$(lineId)).data;
          return line.billId == billId && !line.deleted;
        }

        function isNewClaim(claim) {
          return hasExactFields(claim, [
              'billId', 'lineId', 'memberId', 'splitGroupId', 'units', 'byMemberId', 'at',
              'removedAt', 'updatedAt', 'deleted'
            ])
            && isCaller(claim.byMemberId)
            && isNewDocument(claim)
            && claim.at == request.time
            && claim.removedAt == null
            && isActiveMember(claim.memberId)
            && isInteger(claim.units, 1, 999)
            && (claim.splitGroupId == null ? claim.units == 1 : isId(claim.splitGroupId))
            && isId(claim.billId)
            && isId(claim.lineId)
            && isBillOpen(claim.billId)
            && isLineOfBill(claim.lineId, claim.billId);
        }

        allow read: if isMember();
        allow create: if isId(claimId) && isNewClaim(request.resource.data);
        allow update: if isCaller(resource.data.byMemberId)
          && resource.data.removedAt == null
          && changesOnly(['removedAt', 'updatedAt'])
          && request.resource.data.removedAt == request.time
          && request.resource.data.updatedAt == request.time
          && isBillOpen(resource.data.billId);
      }
    }
  }
}
