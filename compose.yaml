# One API process, one worker and PostgreSQL. Put POSTGRES_PASSWORD (letters and digits) and your
# other settings in .env, and a proxy that ends TLS in front of port 3000.
x-server: &server
  build: .
  restart: unless-stopped
  stop_grace_period: 25s
  env_file: .env
  depends_on:
    database:
      condition: service_healthy

x-settings: &settings
  HOST: 0.0.0.0
  PORT: 3000
  DATABASE_URL: postgres://lanka:${POSTGRES_PASSWORD:?set it in .env}@database/lanka

services:
  api:
    <<: *server
    environment: { <<: *settings, ROLE: api }
    ports: ['127.0.0.1:3000:3000']

  worker:
    <<: *server
    environment: { <<: *settings, ROLE: worker }

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: lanka
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: ['CMD', 'pg_isready', '--host', '127.0.0.1', '--username', 'lanka']
      interval: 5s
      retries: 20

volumes:
  database:
