interface OidcServer {
  /** The variables that configure both sign-in providers to use this server. */
  environment: Record<string, string>;
  stopServer: () => Promise<void>;
}

// SCAFFOLD
export async function startOidcServer(_publicUrl: string): Promise<OidcServer> {
  return { environment: {}, stopServer: async () => {} };
}
