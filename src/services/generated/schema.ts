// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
  '/me/export': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export the signed-in user's data */
    get: operations['exportUserData'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/deletion-request': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the state of the deletion request and the needs that delay erasure */
    get: operations['getDeletionStatus'];
    put?: never;
    /** Request deletion of the signed-in user's account */
    post: operations['requestDeletion'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account-deletion': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the public page that explains how to delete an account */
    get: operations['getDeletionPage'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/google': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchange a Google ID token for a bearer token */
    post: operations['signInWithGoogle'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/sign-out': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Revoke the bearer token */
    post: operations['signOut'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/blocks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the blocked users, latest first */
    get: operations['listBlocks'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/blocks/{userId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Block a user, which withdraws the active quotes between the two */
    put: operations['blockUser'];
    post?: never;
    /** Unblock a user */
    delete: operations['unblockUser'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/boost-offer': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get a boost's price and the number of paid boosts that the caller has not used */
    get: operations['getBoostOffer'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/quotes/{id}/boost': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create the pending purchase of a boost, or spend an unused one */
    post: operations['startBoost'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/quotes/{id}/boost/confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Verify the store's proof of purchase and boost the quote */
    post: operations['confirmBoost'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/quotes/{id}/boost/cancel': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark the pending purchase of a boost failed */
    post: operations['cancelBoost'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/needs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the open needs in the provider's categories and radius */
    get: operations['browseNeeds'];
    put?: never;
    /** Post a need */
    post: operations['postNeed'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/threads': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List chat threads in both roles, by latest activity */
    get: operations['listThreads'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/needs/{id}/threads/{providerId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get a thread's other party, quote and visit */
    get: operations['getThread'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/needs/{id}/threads/{providerId}/messages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List a thread's messages, newest first */
    get: operations['listMessages'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/needs/{id}/disputes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Open a dispute on an awarded need */
    post: operations['openDispute'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/disputes/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get a dispute with its timeline and evidence */
    get: operations['getDispute'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/disputes/{id}/replies': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Add text and photos to an unresolved dispute */
    post: operations['replyToDispute'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/disputes/{id}/withdraw': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Withdraw a dispute, which resumes the need */
    post: operations['withdrawDispute'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/earnings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the caller's earnings as a provider */
    get: operations['getEarnings'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/earnings/paid-needs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the needs that the caller was paid for, latest payment first */
    get: operations['listPaidNeeds'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/savings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get how much less than their budgets the caller has paid as a client */
    get: operations['getSavings'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/geo/resolve': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Find the town of a typed address */
    post: operations['resolveAddress'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/geo/reverse': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Name the town nearest to a device location */
    post: operations['reverseGeocode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/needs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the user's needs by group, newest first within a group */
    get: operations['listMyNeeds'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/needs/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get a need as its client or a provider sees it */
    get: operations['getNeed'];
    /** Edit a need before its first quote. The deadline counts from the edit */
    put: operations['editNeed'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/needs/{id}/raise-budget': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Raise the budget of an open need */
    post: operations['raiseBudget'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/needs/{id}/accept': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Accept a quote at the amount that the client saw */
    post: operations['acceptQuote'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/needs/{id}/cancel': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancel an open need */
    post: operations['cancelNeed'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/needs/{id}/mark-done': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark the work done, as the awarded provider */
    post: operations['markNeedDone'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/needs/{id}/mark-received': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark the work received, as the client */
    post: operations['markNeedReceived'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List notifications, newest first, with the unread count */
    get: operations['listNotifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/notifications/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark some or all notifications as read */
    post: operations['readNotifications'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/notification-preferences': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the groups of notifications that are not pushed */
    get: operations['getNotificationPreferences'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Mute or unmute the pushes of one group */
    patch: operations['updateNotificationPreferences'];
    trace?: never;
  };
  '/me/push-token': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Register this device's push token until sign-out */
    put: operations['registerPushToken'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/needs/{id}/payments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Charge the accepted amount at most once. A decline or timeout also answers 201 */
    post: operations['payNeed'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/needs/{id}/receipt': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the receipt of a need's successful or refunded payment */
    get: operations['getReceipt'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/photos': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Upload a photo to attach to a need, dispute or verification */
    post: operations['uploadPhoto'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/photos/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download a photo or its thumbnail */
    get: operations['getPhoto'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/price-guide': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the typical price and the provider coverage of a category at a point */
    get: operations['getPriceGuide'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/provider-profile': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the signed-in user's provider profile */
    get: operations['getOwnProviderProfile'];
    /** Become a provider, or edit the provider profile */
    put: operations['saveProviderProfile'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/providers/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the profile of a provider who has quoted the caller */
    get: operations['getProvider'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/providers/{id}/reviews': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List a provider's reviews, newest first */
    get: operations['listProviderReviews'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/needs/{id}/quotes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Quote on an open need */
    post: operations['submitQuote'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/quotes/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Edit an own active quote */
    patch: operations['editQuote'];
    trace?: never;
  };
  '/quotes/{id}/withdraw': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Withdraw an own active quote */
    post: operations['withdrawQuote'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/quotes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List own quotes, those that require an action first */
    get: operations['listOwnQuotes'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/quote-messages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the messages of recent own quotes, for reuse */
    get: operations['listRecentQuoteMessages'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Report a need, profile, review or message to support */
    post: operations['submitReport'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/needs/{id}/reviews': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Review the other party of a paid need */
    post: operations['createReview'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reviews/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Replace the stars and text of an own review, within 14 days */
    put: operations['editReview'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Check that the database answers and is migrated */
    get: operations['getHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/config': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the server's capabilities and its operator */
    get: operations['getConfig'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the signed-in user */
    get: operations['getMe'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Change name, phone or language */
    patch: operations['updateMe'];
    trace?: never;
  };
  '/me/verification': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the verification status and the latest submission */
    get: operations['getVerification'];
    put?: never;
    /** Submit an ID photo and certificate photos to support */
    post: operations['submitVerification'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/needs/{id}/visit': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Propose a date and time for the visit, in place of any earlier one */
    put: operations['proposeVisit'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/needs/{id}/visit/confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Confirm the other party's proposal */
    post: operations['confirmVisit'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** @description A frame that the app sends on the WebSocket /ws */
    ClientFrame:
      | {
          /** @enum {string} */
          type: 'message.send';
          payload: {
            clientMsgId: string;
            /** Format: uuid */
            needId: string;
            /** Format: uuid */
            providerId: string;
            body: string;
          };
        }
      | {
          /** @enum {string} */
          type: 'message.read';
          payload: {
            /** Format: uuid */
            needId: string;
            /** Format: uuid */
            providerId: string;
            sequence: number;
          };
        }
      | {
          /** @enum {string} */
          type: 'needs.watch';
          payload: {
            needIds: string[];
          };
        }
      | {
          /** @enum {string} */
          type: 'ping';
          payload: Record<string, never>;
        };
    /** @description A frame that the server sends on the WebSocket /ws */
    ServerFrame:
      | {
          /** @enum {string} */
          type: 'message.ack';
          payload: {
            clientMsgId: string;
            /** Format: uuid */
            id: string;
            sequence: number;
            /** Format: date-time */
            sentAt: string;
          };
        }
      | {
          /** @enum {string} */
          type: 'message.refused';
          payload: {
            clientMsgId: string;
            code: components['schemas']['ProblemCode'];
            detail: string;
            retryAfterSeconds?: number;
          };
        }
      | {
          /** @enum {string} */
          type: 'message.new';
          payload: components['schemas']['Message'];
        }
      | {
          /** @enum {string} */
          type: 'thread.read';
          payload: {
            /** Format: uuid */
            needId: string;
            /** Format: uuid */
            providerId: string;
            /** Format: uuid */
            readerId: string;
            sequence: number;
            /** Format: date-time */
            readAt: string;
          };
        }
      | {
          /** @enum {string} */
          type: 'need.changed';
          payload: {
            /** Format: uuid */
            needId: string;
          };
        }
      | {
          /** @enum {string} */
          type: 'user.changed';
          payload: Record<string, never>;
        }
      | {
          /** @enum {string} */
          type: 'notifications.changed';
          payload: Record<string, never>;
        }
      | {
          /** @enum {string} */
          type: 'resync';
          payload: Record<string, never>;
        }
      | {
          /** @enum {string} */
          type: 'pong';
          payload: Record<string, never>;
        }
      | {
          /** @enum {string} */
          type: 'error';
          payload: {
            code: components['schemas']['ProblemCode'];
            detail: string;
            retryAfterSeconds?: number;
          };
        };
    /** @enum {string} */
    ProblemCode:
      | 'validation_failed'
      | 'malformed_request'
      | 'unauthenticated'
      | 'invalid_id_token'
      | 'forbidden'
      | 'https_required'
      | 'profile_incomplete'
      | 'account_suspended'
      | 'deletion_pending'
      | 'not_found'
      | 'idempotency_key_reused'
      | 'payload_too_large'
      | 'rate_limited'
      | 'internal_error'
      | 'service_unavailable'
      | 'photo_too_large'
      | 'photo_invalid'
      | 'photo_not_found'
      | 'address_not_found'
      | 'outside_greece'
      | 'invalid_transition'
      | 'need_not_open'
      | 'need_has_quotes'
      | 'budget_not_raised'
      | 'quote_changed'
      | 'provider_profile_required'
      | 'provider_not_verified'
      | 'own_need'
      | 'quote_exists'
      | 'quote_not_active'
      | 'quote_above_budget'
      | 'date_in_past'
      | 'date_too_far'
      | 'visit_changed'
      | 'payments_unavailable'
      | 'review_not_allowed'
      | 'review_exists'
      | 'review_locked'
      | 'boost_unavailable'
      | 'already_boosted'
      | 'purchase_invalid'
      | 'chat_closed'
      | 'verification_exists'
      | 'name_locked'
      | 'dispute_not_allowed'
      | 'dispute_closed'
      | 'deletion_blocked_by_dispute'
      | 'case_already_decided'
      | 'agent_is_party';
    Message: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      needId: string;
      /** Format: uuid */
      providerId: string;
      /** @description Numbers a thread from 1, without gaps */
      sequence: number;
      /** Format: uuid */
      senderId: string;
      clientMsgId: string;
      /** @description Empty when hidden, or when its sender was erased */
      body: string;
      isHidden: boolean;
      /** Format: date-time */
      sentAt: string;
      /** Format: date-time */
      readAt: string | null;
    };
    DataExport: {
      /** Format: date-time */
      exportedAt: string;
      account: {
        [key: string]: unknown;
      };
      records: {
        [key: string]: {
          [key: string]: unknown;
        }[];
      };
    };
    Problem: {
      status: number;
      code: components['schemas']['ProblemCode'];
      detail: string;
      errors?: {
        field: string;
        /** @enum {string} */
        code: 'too_small' | 'too_big' | 'invalid_phone' | 'invalid';
      }[];
      /** Format: uuid */
      needId?: string;
      /** Format: uuid */
      disputeId?: string;
      retryAfterSeconds?: number;
    };
    DeletionStatus: {
      /** @enum {string} */
      status: 'not_requested' | 'pending' | 'erased';
      /** Format: date-time */
      escalatesAt: string | null;
      unfinishedNeeds: {
        /** Format: uuid */
        id: string;
        title: string;
        category: components['schemas']['Category'];
      }[];
    };
    /** @enum {string} */
    Category:
      'property_renovation' | 'education' | 'technical' | 'home' | 'professional' | 'personal';
    User: {
      /** Format: uuid */
      id: string;
      displayName: string | null;
      phone: string | null;
      locale: components['schemas']['Locale'];
      isProvider: boolean;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      deletionRequestedAt: string | null;
      suspensionReason: string | null;
    };
    /** @enum {string} */
    Locale: 'el' | 'en';
    Agent: {
      /** Format: uuid */
      id: string;
      displayName: string | null;
    };
    VerificationSummary: {
      /** Format: uuid */
      id: string;
      /** @enum {string} */
      status: 'pending' | 'approved' | 'rejected' | 'revoked';
      providerName: string | null;
      categories: components['schemas']['Category'][];
      documentCount: number;
      /** Format: date-time */
      createdAt: string;
    };
    VerificationCase: {
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      createdAt: string;
      isOwnCase: boolean;
      decisions: components['schemas']['AuditEntry'][];
      /** Format: uuid */
      nextCaseId: string | null;
      allowedActions: ('approve_verification' | 'reject_verification' | 'revoke_verification')[];
      /** @enum {string} */
      status: 'pending' | 'approved' | 'rejected' | 'revoked';
      reason: string | null;
      provider: components['schemas']['CaseContact'];
      categories: components['schemas']['Category'][];
      bio: string;
      documents: {
        /** @enum {string} */
        kind: 'id' | 'certificate';
        /** Format: uuid */
        photoId: string;
      }[];
      otherSubmissions: {
        /** Format: uuid */
        id: string;
        /** @enum {string} */
        status: 'pending' | 'approved' | 'rejected' | 'revoked';
        reason: string | null;
        /** Format: date-time */
        createdAt: string;
      }[];
    };
    AuditEntry: {
      id: number;
      /** @enum {string} */
      action:
        | 'approve_verification'
        | 'reject_verification'
        | 'revoke_verification'
        | 'review_dispute'
        | 'resolve_for_client'
        | 'resolve_for_provider'
        | 'dismiss_report'
        | 'hide_content'
        | 'suspend_author'
        | 'lift_suspension'
        | 'view_document'
        | 'grant_role'
        | 'revoke_role';
      /** Format: uuid */
      agentId: string | null;
      agentName: string | null;
      /** @enum {string} */
      targetType: 'verification' | 'dispute' | 'report' | 'user';
      /** Format: uuid */
      targetId: string;
      targetName: string | null;
      /** Format: date-time */
      createdAt: string;
    };
    CaseContact: {
      /** Format: uuid */
      id: string;
      displayName: string | null;
      locale: components['schemas']['Locale'];
      isSuspended: boolean;
      /** Format: date-time */
      createdAt: string;
      phone: string | null;
    };
    DisputeSummary: {
      /** Format: uuid */
      id: string;
      status: components['schemas']['DisputeStatus'];
      reason: components['schemas']['DisputeReason'];
      title: string;
      category: components['schemas']['Category'];
      amountCents: number;
      clientName: string | null;
      providerName: string | null;
      /** Format: date-time */
      createdAt: string;
    };
    /** @enum {string} */
    DisputeStatus: 'open' | 'in_review' | 'resolved_client' | 'resolved_provider' | 'closed';
    /** @enum {string} */
    DisputeReason: 'not_done' | 'quality' | 'price' | 'other';
    DisputeCase: {
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      createdAt: string;
      isOwnCase: boolean;
      decisions: components['schemas']['AuditEntry'][];
      /** Format: uuid */
      nextCaseId: string | null;
      allowedActions: ('review_dispute' | 'resolve_for_client' | 'resolve_for_provider')[];
      status: components['schemas']['DisputeStatus'];
      reason: components['schemas']['DisputeReason'];
      events: components['schemas']['DisputeEvent'][];
      client: components['schemas']['CaseContact'];
      provider: components['schemas']['CaseContact'];
      need: {
        title: string;
        description: string;
        category: components['schemas']['Category'];
        addressText: string | null;
        budgetCents: number;
        status: components['schemas']['NeedStatus'];
        statusBeforeDispute: components['schemas']['NeedStatus'] | null;
        photos: string[];
      };
      quote: {
        amountCents: number;
        message: string;
        /** Format: date */
        startDate: string;
      };
      payment: components['schemas']['Payment'] | null;
    };
    DisputeEvent: {
      id: number;
      /** @enum {string} */
      kind: 'opened' | 'replied' | 'in_review' | 'resolved_client' | 'resolved_provider' | 'closed';
      /** @enum {string} */
      actorRole: 'client' | 'provider' | 'agent' | 'system';
      text: string | null;
      photos: string[];
      /** Format: date-time */
      createdAt: string;
    };
    /** @enum {string} */
    NeedStatus:
      | 'open'
      | 'awarded'
      | 'done_by_provider'
      | 'completed'
      | 'paid'
      | 'cancelled'
      | 'expired'
      | 'disputed';
    Payment: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      needId: string;
      amountCents: number;
      /**
       * @default EUR
       * @enum {string}
       */
      currency?: 'EUR';
      /** @enum {string} */
      status: 'pending' | 'succeeded' | 'failed' | 'refunded';
      providerRef: string | null;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      settledAt: string | null;
    };
    CaseMessage: {
      /** Format: uuid */
      id: string;
      senderRole: components['schemas']['PartyRole'];
      body: string;
      isHidden: boolean;
      /** Format: date-time */
      sentAt: string;
    };
    /** @enum {string} */
    PartyRole: 'client' | 'provider';
    ReportSummary: {
      /** Format: uuid */
      id: string;
      /** @enum {string} */
      status: 'open' | 'dismissed' | 'content_hidden' | 'author_suspended' | 'suspension_lifted';
      targetType: components['schemas']['ReportTargetType'];
      reason: components['schemas']['ReportReason'];
      authorName: string | null;
      excerpt: string;
      /** Format: date-time */
      createdAt: string;
    };
    /** @enum {string} */
    ReportTargetType: 'need' | 'profile' | 'review' | 'message';
    /** @enum {string} */
    ReportReason: 'spam' | 'offensive' | 'fraud' | 'other';
    ReportCase: {
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      createdAt: string;
      isOwnCase: boolean;
      decisions: components['schemas']['AuditEntry'][];
      /** Format: uuid */
      nextCaseId: string | null;
      allowedActions: ('dismiss_report' | 'hide_content' | 'suspend_author' | 'lift_suspension')[];
      /** @enum {string} */
      status: 'open' | 'dismissed' | 'content_hidden' | 'author_suspended' | 'suspension_lifted';
      targetType: components['schemas']['ReportTargetType'];
      reason: components['schemas']['ReportReason'];
      description: string;
      decisionReason: string | null;
      liftReason: string | null;
      reporter: components['schemas']['CasePerson'] | null;
      author: components['schemas']['CasePerson'] | null;
      content: {
        title: string | null;
        text: string;
        stars: number | null;
        photos: string[];
      };
      openReportCount: number;
    };
    CasePerson: {
      /** Format: uuid */
      id: string;
      displayName: string | null;
      locale: components['schemas']['Locale'];
      isSuspended: boolean;
      /** Format: date-time */
      createdAt: string;
    };
    WaitingCounts: {
      verification: number;
      dispute: number;
      report: number;
    };
    Block: {
      /** Format: uuid */
      userId: string;
      displayName: string | null;
      /** Format: date-time */
      createdAt: string;
    };
    BoostOffer: {
      priceCents: number;
      creditCount: number;
    };
    Purchase: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      quoteId: string;
      /**
       * @default boost
       * @enum {string}
       */
      product?: 'boost';
      amountCents: number;
      /** @enum {string} */
      status: 'pending' | 'succeeded' | 'failed';
      /** Format: date-time */
      appliedAt: string | null;
    };
    BrowseNeed: {
      /** Format: uuid */
      id: string;
      title: string;
      category: components['schemas']['Category'];
      regionName: string;
      /** @description Rounded to a grid of about 1 km, as is lng. */
      lat: number;
      lng: number;
      distanceKm: number;
      budgetCents: number;
      /** Format: date-time */
      deadline: string;
      /** Format: date-time */
      createdAt: string;
      standing: components['schemas']['Standing'];
    };
    /** @description What a provider may know about the quotes on a need. */
    Standing: {
      quoteCount: number;
      lowestAmountCents: number | null;
      /** @description By price. Equal amounts share a rank. */
      rank: number | null;
      /** @description The amount of the own lost quote minus the accepted amount. */
      differenceFromAcceptedCents: number | null;
    };
    BrowseArea: {
      lat: number;
      lng: number;
      radiusKm: number;
      regionName: string;
      /**
       * @description The saved base is used unless the query has a lat and lng inside Greece.
       * @enum {string}
       */
      source: 'device' | 'base';
      isDeviceOutsideGreece: boolean;
    };
    ThreadSummary: {
      /** Format: uuid */
      needId: string;
      /** Format: uuid */
      providerId: string;
      viewerRole: components['schemas']['PartyRole'];
      needTitle: string;
      needCategory: components['schemas']['Category'];
      needStatus: components['schemas']['NeedStatus'];
      otherParty: {
        /** Format: uuid */
        id: string;
        /** @description A client's name is shown only to the awarded provider */
        displayName: string | null;
        isDeleted: boolean;
      };
      quote: {
        amountCents: number;
        /** Format: date */
        startDate: string;
        status: components['schemas']['QuoteStatus'];
      } | null;
      lastMessage: {
        /** Format: uuid */
        senderId: string;
        /** @description Empty when hidden, or when its sender was erased */
        body: string;
        isHidden: boolean;
      } | null;
      /** Format: date-time */
      lastActivityAt: string;
      unreadCount: number;
    };
    /** @enum {string} */
    QuoteStatus: 'active' | 'withdrawn' | 'accepted' | 'lost';
    Thread: {
      /** Format: uuid */
      needId: string;
      /** Format: uuid */
      providerId: string;
      viewerRole: components['schemas']['PartyRole'];
      needTitle: string;
      needCategory: components['schemas']['Category'];
      needStatus: components['schemas']['NeedStatus'];
      otherParty: {
        /** Format: uuid */
        id: string;
        /** @description A client's name is shown only to the awarded provider */
        displayName: string | null;
        isDeleted: boolean;
      };
      quote: {
        amountCents: number;
        /** Format: date */
        startDate: string;
        status: components['schemas']['QuoteStatus'];
      } | null;
      lastMessage: {
        /** Format: uuid */
        senderId: string;
        /** @description Empty when hidden, or when its sender was erased */
        body: string;
        isHidden: boolean;
      } | null;
      /** Format: date-time */
      lastActivityAt: string;
      unreadCount: number;
      isLowestQuote: boolean;
      visit: {
        /** Format: date-time */
        scheduledAt: string;
        isConfirmed: boolean;
      } | null;
      /** @enum {string|null} */
      sendRefusal: 'chat_closed' | 'account_suspended' | 'deletion_pending' | null;
    };
    Dispute: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      needId: string;
      /** Format: uuid */
      openedBy: string | null;
      reason: components['schemas']['DisputeReason'];
      description: string | null;
      photos: string[];
      status: components['schemas']['DisputeStatus'];
      resolutionNote: string | null;
      /** Format: date-time */
      createdAt: string;
      events: components['schemas']['DisputeEvent'][];
      viewerRole: components['schemas']['PartyRole'];
      otherPartyName: string | null;
      need: {
        title: string;
        category: components['schemas']['Category'];
        amountCents: number;
      };
      allowedActions: ('reply' | 'withdraw')[];
    };
    Earnings: {
      paidThisMonthCents: number;
      awaitingPaymentCents: number;
      winRatePercent: number | null;
      months: {
        /** Format: date */
        month: string;
        amountCents: number;
        needCount: number;
      }[];
    };
    PaidNeed: {
      /** Format: uuid */
      id: string;
      title: string;
      category: components['schemas']['Category'];
      amountCents: number;
      /** Format: date-time */
      paidAt: string;
    };
    Savings: {
      savedCents: number;
      paidNeedCount: number;
    };
    ResolvedLocation: {
      lat: number;
      lng: number;
      /** @description The town's name, in the user's language */
      regionName: string;
      /** @description The town's wider region */
      areaName: string;
      alternatives: components['schemas']['NamedLocation'][];
    };
    NamedLocation: {
      lat: number;
      lng: number;
      /** @description The town's name, in the user's language */
      regionName: string;
      /** @description The town's wider region */
      areaName: string;
    };
    NeedDetail: {
      /** Format: uuid */
      id: string;
      title: string;
      category: components['schemas']['Category'];
      status: components['schemas']['NeedStatus'];
      regionName: string;
      budgetCents: number;
      /** Format: date-time */
      deadline: string;
      /** Format: date-time */
      createdAt: string;
      awardedAmountCents: number | null;
      savingsPercent: number | null;
      /** Format: date-time */
      autoCompleteAt: string | null;
      suggestsHigherBudget: boolean;
      viewerRole: components['schemas']['PartyRole'];
      /**
       * @description Providers only
       * @enum {string|null}
       */
      viewerVerification: 'none' | 'pending' | 'verified' | 'rejected' | null;
      description: string;
      /** @description Empty when the viewer may not see them */
      photos: string[];
      photoCount: number;
      /** @description Rounded, except for the client and the awarded provider */
      lat: number;
      /** @description Rounded, except for the client and the awarded provider */
      lng: number;
      addressText: string | null;
      /** @description From the provider's base to the rounded point */
      distanceKm: number | null;
      /** @description Client only */
      hiddenReason: string | null;
      /** Format: uuid */
      awardedQuoteId: string | null;
      events: components['schemas']['NeedEvent'][];
      client: components['schemas']['NeedClient'];
      awardedProvider: {
        /** Format: uuid */
        id: string;
        displayName: string | null;
        isVerified: boolean;
        ratingAvg: number | null;
        ratingCount: number;
        completedCount: number;
        phone: string | null;
      } | null;
      /** @description Client only. Boosted first, then by price */
      quotes: components['schemas']['ReceivedQuote'][];
      ownQuote: components['schemas']['Quote'] | null;
      standing: components['schemas']['Standing'] | null;
      payment: components['schemas']['Payment'] | null;
      ownReview: components['schemas']['Review'] | null;
      receivedReview: components['schemas']['Review'] | null;
      dispute: {
        /** Format: uuid */
        id: string;
        status: components['schemas']['DisputeStatus'];
      } | null;
      visit: components['schemas']['Visit'] | null;
      allowedActions: components['schemas']['NeedAction'][];
    };
    NeedEvent: {
      /** @enum {string} */
      kind:
        | 'post'
        | 'accept'
        | 'cancel'
        | 'expire'
        | 'mark_done'
        | 'mark_received'
        | 'auto_complete'
        | 'pay'
        | 'open_dispute'
        | 'withdraw_dispute'
        | 'resolve_for_client'
        | 'resolve_for_provider';
      status: components['schemas']['NeedStatus'];
      /** @enum {string} */
      actorRole: 'client' | 'provider' | 'agent' | 'system';
      /** Format: date-time */
      createdAt: string;
    };
    NeedClient: {
      /** Format: uuid */
      id: string;
      /** @description Null before the award, and after erasure */
      displayName: string | null;
      /** @description Null before the award, and after erasure */
      phone: string | null;
      ratingAvg: number | null;
      ratingCount: number;
      paidCount: number;
      /** @description Share of closed needs that were awarded */
      awardedPercent: number | null;
    };
    ReceivedQuote: {
      /** Format: uuid */
      id: string;
      amountCents: number;
      message: string;
      /** Format: date */
      startDate: string;
      boosted: boolean;
      isCheapest: boolean;
      savingsPercent: number;
      provider: components['schemas']['NeedProvider'];
    };
    NeedProvider: {
      /** Format: uuid */
      id: string;
      displayName: string | null;
      isVerified: boolean;
      ratingAvg: number | null;
      ratingCount: number;
      completedCount: number;
    };
    Quote: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      needId: string;
      /** Format: uuid */
      providerId: string;
      amountCents: number;
      message: string;
      /** Format: date */
      startDate: string;
      status: components['schemas']['QuoteStatus'];
      boosted: boolean;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
    };
    Review: {
      /** Format: uuid */
      id: string;
      stars: number;
      text: string;
      /** Format: date-time */
      createdAt: string;
    };
    Visit: {
      /** Format: date-time */
      scheduledAt: string;
      /** Format: uuid */
      proposedBy: string;
      /** Format: date-time */
      confirmedAt: string | null;
    };
    /** @enum {string} */
    NeedAction:
      | 'accept'
      | 'cancel'
      | 'edit'
      | 'raise_budget'
      | 'repost'
      | 'quote'
      | 'edit_quote'
      | 'withdraw_quote'
      | 'boost'
      | 'mark_done'
      | 'mark_received'
      | 'pay'
      | 'review'
      | 'edit_review'
      | 'open_dispute'
      | 'propose_visit'
      | 'confirm_visit';
    NeedInput: {
      title: string;
      category: components['schemas']['Category'];
      description: string;
      /** @default [] */
      photos?: string[];
      lat: number;
      lng: number;
      /** @description The nearest town, when absent */
      addressText?: string;
      budgetCents: number;
      deadlineDays: number;
    };
    MyNeed: {
      /** Format: uuid */
      id: string;
      title: string;
      category: components['schemas']['Category'];
      status: components['schemas']['NeedStatus'];
      regionName: string;
      budgetCents: number;
      /** Format: date-time */
      deadline: string;
      /** Format: date-time */
      createdAt: string;
      awardedAmountCents: number | null;
      savingsPercent: number | null;
      /** Format: date-time */
      autoCompleteAt: string | null;
      suggestsHigherBudget: boolean;
      group: components['schemas']['NeedGroup'];
      /** @description Needs in the group, on all pages */
      groupSize: number;
      /** @description Active quotes, cheapest first */
      quoteAmountsCents: number[];
      providerName: string | null;
    };
    /** @enum {string} */
    NeedGroup: 'waiting' | 'open' | 'in_progress' | 'finished';
    Notification: {
      /** Format: uuid */
      id: string;
      kind: components['schemas']['NotificationKind'];
      /** Format: uuid */
      needId: string | null;
      needTitle: string | null;
      needCategory: components['schemas']['Category'] | null;
      note: string | null;
      read: boolean;
      /** Format: date-time */
      createdAt: string;
    };
    /** @enum {string} */
    NotificationKind:
      | 'new_need'
      | 'new_quote'
      | 'outbid'
      | 'budget_raised'
      | 'no_quotes'
      | 'quote_won'
      | 'quote_lost'
      | 'need_expired'
      | 'need_cancelled'
      | 'work_done'
      | 'work_received'
      | 'auto_completed'
      | 'review_received'
      | 'deletion_requested'
      | 'payment_reminder'
      | 'payment_succeeded'
      | 'payment_failed'
      | 'paid'
      | 'visit_proposed'
      | 'visit_confirmed'
      | 'visit_reminder'
      | 'dispute_opened'
      | 'dispute_updated'
      | 'dispute_resolved'
      | 'dispute_withdrawn'
      | 'verification_approved'
      | 'verification_rejected'
      | 'verification_revoked'
      | 'content_hidden'
      | 'account_suspended'
      | 'suspension_lifted';
    NotificationPreferences: {
      mutedGroups: components['schemas']['NotificationGroup'][];
    };
    /** @enum {string} */
    NotificationGroup:
      'messages' | 'new_needs' | 'quotes' | 'progress' | 'visits' | 'payments' | 'support';
    Receipt: {
      payment: components['schemas']['Payment'];
      viewerRole: components['schemas']['PartyRole'];
      title: string;
      category: components['schemas']['Category'];
      budgetCents: number;
      clientName: string | null;
      providerName: string | null;
    };
    PriceGuide: {
      /** @description The middle half of recent accepted prices nearby. Null below ten paid needs */
      range: {
        lowCents: number;
        highCents: number;
        paidCount: number;
      } | null;
      /** @description Verified providers whose service area contains the point */
      providerCount: number;
      /** @description True when counting stopped at providerCount */
      hasMoreProviders: boolean;
    };
    OwnProviderProfile: {
      /** Format: uuid */
      userId: string;
      categories: components['schemas']['Category'][];
      bio: string;
      baseLat: number;
      baseLng: number;
      regionName: string;
      radiusKm: number;
      verification: components['schemas']['VerificationStatus'];
      ratingAvg: number | null;
      ratingCount: number;
      completedCount: number;
    };
    /** @enum {string} */
    VerificationStatus: 'none' | 'pending' | 'verified' | 'rejected';
    PublicProvider: {
      /** Format: uuid */
      id: string;
      displayName: string | null;
      bio: string;
      categories: components['schemas']['Category'][];
      regionName: string;
      radiusKm: number;
      verification: components['schemas']['VerificationStatus'];
      ratingAvg: number | null;
      ratingCount: number;
      completedCount: number;
      ratingHistogram: {
        stars: number;
        count: number;
      }[];
    };
    ProviderReview: {
      /** Format: uuid */
      id: string;
      stars: number;
      text: string;
      /** Format: date-time */
      createdAt: string;
      authorName: string | null;
      isOwn: boolean;
      category: components['schemas']['Category'];
    };
    OwnQuote: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      needId: string;
      /** Format: uuid */
      providerId: string;
      amountCents: number;
      message: string;
      /** Format: date */
      startDate: string;
      status: components['schemas']['QuoteStatus'];
      boosted: boolean;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** @enum {string} */
      group: 'action_required' | 'in_progress' | 'active' | 'closed';
      /** @description Null for a withdrawn quote. */
      standing: {
        quoteCount: number;
        lowestAmountCents: number | null;
        /** @description By price. Equal amounts share a rank. */
        rank: number | null;
        /** @description The amount of the own lost quote minus the accepted amount. */
        differenceFromAcceptedCents: number | null;
      } | null;
      need: {
        /** Format: uuid */
        id: string;
        title: string;
        category: components['schemas']['Category'];
        status: components['schemas']['NeedStatus'];
        regionName: string;
        budgetCents: number;
        /** Format: date-time */
        deadline: string;
      };
    };
    PublicConfig: {
      capabilities: {
        payments: boolean;
        boost: boolean;
      };
      operator: {
        name: string;
        email: string;
      };
    };
    Verification: {
      status: components['schemas']['VerificationStatus'];
      hasProviderProfile: boolean;
      submission: {
        /** Format: uuid */
        idPhoto: string | null;
        certificatePhotos: string[];
        isRevoked: boolean;
        reason: string | null;
        /** Format: date-time */
        createdAt: string;
        /** Format: date-time */
        decidedAt: string | null;
      } | null;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  exportUserData: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DataExport'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getDeletionStatus: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DeletionStatus'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  requestDeletion: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DeletionStatus'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getDeletionPage: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': string;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  signInWithGoogle: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          idToken: string;
        };
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            token: string;
            user: components['schemas']['User'];
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  signOut: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listBlocks: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Block'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  blockUser: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        userId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  unblockUser: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        userId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getBoostOffer: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BoostOffer'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  startBoost: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Purchase'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  confirmBoost: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          proof: string;
        };
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Purchase'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  cancelBoost: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  browseNeeds: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
        lat?: number | null;
        lng?: number | null;
        category?: components['schemas']['Category'];
        sort?: 'newest' | 'nearest';
        search?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['BrowseNeed'][];
            nextCursor: string | null;
            area: components['schemas']['BrowseArea'];
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  postNeed: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NeedInput'];
      };
    };
    responses: {
      /** @description Success */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NeedDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listThreads: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['ThreadSummary'][];
            nextCursor: string | null;
            /** @description Of all threads */
            unreadCount: number;
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getThread: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
        providerId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Thread'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listMessages: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
      };
      header?: never;
      path: {
        id: string;
        providerId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Message'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  openDispute: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          reason: components['schemas']['DisputeReason'];
          description: string;
          /** @default [] */
          photos?: string[];
        };
      };
    };
    responses: {
      /** @description Success */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Dispute'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getDispute: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Dispute'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  replyToDispute: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          text: string;
          /** @default [] */
          photos?: string[];
        };
      };
    };
    responses: {
      /** @description Success */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Dispute'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  withdrawDispute: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Dispute'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getEarnings: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Earnings'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listPaidNeeds: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['PaidNeed'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getSavings: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Savings'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  resolveAddress: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          query: string;
        };
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ResolvedLocation'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  reverseGeocode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          lat: number;
          lng: number;
        };
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NamedLocation'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listMyNeeds: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['MyNeed'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getNeed: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NeedDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  editNeed: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NeedInput'];
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NeedDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  raiseBudget: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          budgetCents: number;
        };
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NeedDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  acceptQuote: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** Format: uuid */
          quoteId: string;
          expectedAmountCents: number;
        };
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NeedDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  cancelNeed: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NeedDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  markNeedDone: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NeedDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  markNeedReceived: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NeedDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listNotifications: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['Notification'][];
            nextCursor: string | null;
            /** @description Counts up to 100 */
            unreadCount: number;
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  readNotifications: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** @description All, when absent */
          ids?: string[];
        };
      };
    };
    responses: {
      /** @description Success */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getNotificationPreferences: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationPreferences'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  updateNotificationPreferences: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          group: components['schemas']['NotificationGroup'];
          isMuted: boolean;
        };
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationPreferences'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  registerPushToken: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          token: string;
        };
      };
    };
    responses: {
      /** @description Success */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  payNeed: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Payment'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getReceipt: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Receipt'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  uploadPhoto: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': {
          /** Format: binary */
          photo: string;
        };
      };
    };
    responses: {
      /** @description Success */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            /** Format: uuid */
            id: string;
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getPhoto: {
    parameters: {
      query?: {
        size?: 'thumbnail' | 'full';
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': string;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getPriceGuide: {
    parameters: {
      query: {
        category: components['schemas']['Category'];
        lat?: number | null;
        lng?: number | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PriceGuide'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getOwnProviderProfile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OwnProviderProfile'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  saveProviderProfile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          categories: components['schemas']['Category'][];
          bio: string;
          baseLat: number;
          baseLng: number;
          radiusKm: number;
        };
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OwnProviderProfile'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getProvider: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PublicProvider'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listProviderReviews: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['ProviderReview'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  submitQuote: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          amountCents: number;
          /** @default  */
          message?: string;
          /** Format: date */
          startDate: string;
        };
      };
    };
    responses: {
      /** @description Success */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Quote'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  editQuote: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          amountCents?: number;
          message?: string;
          /** Format: date */
          startDate?: string;
        };
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Quote'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  withdrawQuote: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Quote'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listOwnQuotes: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            items: components['schemas']['OwnQuote'][];
            nextCursor: string | null;
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listRecentQuoteMessages: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            messages: string[];
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  submitReport: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          targetType: components['schemas']['ReportTargetType'];
          /** Format: uuid */
          targetId: string;
          reason: components['schemas']['ReportReason'];
          /** @default  */
          description?: string;
        };
      };
    };
    responses: {
      /** @description Success */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            /** Format: uuid */
            id: string;
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  createReview: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          stars: number;
          /** @default  */
          text?: string;
        };
      };
    };
    responses: {
      /** @description Success */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Review'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  editReview: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          stars: number;
          /** @default  */
          text?: string;
        };
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Review'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            /** @enum {string} */
            status: 'ok';
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getConfig: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PublicConfig'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getMe: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  updateMe: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          displayName?: string;
          phone?: string;
          locale?: components['schemas']['Locale'];
        };
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getVerification: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Verification'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  submitVerification: {
    parameters: {
      query?: never;
      header?: {
        'idempotency-key'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** Format: uuid */
          idPhoto: string;
          /** @default [] */
          certificatePhotos?: string[];
        };
      };
    };
    responses: {
      /** @description Success */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Verification'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  proposeVisit: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** Format: date-time */
          scheduledAt: string;
        };
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Visit'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  confirmVisit: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** Format: date-time */
          expectedScheduledAt: string;
        };
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Visit'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
}
