const SETTING = 'TOPUP_API_URL';
const SANDBOX_ADDRESS = 'http://localhost:3000';

/** The address to build into the app. Throws rather than ship a wrong one. */
function resolveApiAddress(setting, isRelease) {
  const address = setting?.trim() || (isRelease ? '' : SANDBOX_ADDRESS);
  const url = URL.canParse(address) ? new URL(address) : null;
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  if (!url || !protocols.includes(url.protocol)) {
    throw new Error(
      `Set ${SETTING} to the server's address, such as https://api.example.com. A release build accepts only https.`
    );
  }
  if (url.username || url.password || url.search || url.hash) {
    throw new Error(`${SETTING} takes only a host, a port and a path.`);
  }
  return `${url.origin}${url.pathname.replace(/\/+$/, '')}`;
}

/** A Babel plugin that writes the address in place of process.env.TOPUP_API_URL. */
function inlineApiAddress({ types }, { isRelease }) {
  return {
    visitor: {
      MemberExpression(path) {
        if (!path.matchesPattern(`process.env.${SETTING}`)) return;
        const address = resolveApiAddress(process.env[SETTING], isRelease);
        path.replaceWith(types.stringLiteral(address));
      },
    },
  };
}

module.exports = { SETTING, inlineApiAddress, resolveApiAddress };
