export interface MeshCentralSettings {
  /** The HTTPS address, with the domain's sub-path and `?key=` login key where the installation has them. */
  url: string;
  username: string;
  password: string;
  /** PEM text of a private certificate authority. It replaces the system's authorities. */
  caCertificate?: string;
}
