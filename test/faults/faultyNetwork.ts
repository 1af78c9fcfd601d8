/** A load balancer that loses requests, loses responses, and delivers requests twice. */
export function createFaultyFetch(cluster, random: () => number) {
  async function deliverRequest(path: string, options) {
    const { url } = cluster.replicas[Math.floor(random() * cluster.replicas.length)];
    const response = await fetch(url + path, options);
    return new Response(await response.arrayBuffer(), response);
  }

  return async (path: string, options) => {
    const hasFault = () => cluster.hasNetworkFaults && random() < 0.15;
    const [isRequestLost, isRepeated, isResponseLost] = [hasFault(), hasFault(), hasFault()];
    if (isRequestLost) throw new Error('request lost');

    const response = deliverRequest(path, options);
    await Promise.allSettled([response, isRepeated && deliverRequest(path, options)]);
    if (isResponseLost) throw new Error('response lost');
    return response;
  };
}
