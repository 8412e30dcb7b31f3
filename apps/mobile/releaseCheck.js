/** A web app finds its server where it was loaded from. A phone's release build has to be told. */
exports.requireServerAddress = (platform, address = '') => {
  if (!['ios', 'android'].includes(platform) || /^https?:\/\/[^\s/]+\S*$/.test(address)) return;
  throw new Error(
    `A release build for ${platform} needs EXPO_PUBLIC_API_URL, your server's address, such as ` +
      `https://fares.example.com. It is ${address ? `"${address}"` : 'not set'}.`,
  );
};
