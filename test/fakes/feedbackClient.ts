/**
 * A FeedbackClient that records each request in `requests`. Assign `getResult` to choose the
 * outcome: 'sent', 'rejected', 'failed', or a promise of one.
 */
export function createFakeFeedbackClient(initialResult = 'sent') {
  const client = {
    requests: [],
    getResult: (_feedback) => initialResult,
    sendFeedback: async (feedback) => {
      client.requests.push(feedback);
      return client.getResult(feedback);
    },
  };
  return client;
}
