# One server and its database, for a TLS proxy on the same host. Settings come from deploy/.env.
name: pulang

services:
  server:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
      args:
        EXPO_PUBLIC_MAPBOX_TOKEN: ${EXPO_PUBLIC_MAPBOX_TOKEN:-}
    env_file: .env
    environment:
      DATABASE_URL: postgres://pulang@database/pulang
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in deploy/.env}
      HOST: 0.0.0.0
      PORT: 4000
      MEDIA_DIR: /data/media
    ports:
      - 127.0.0.1:${PORT:-4000}:4000
    volumes:
      - media:/data/media
    depends_on:
      database:
        condition: service_healthy
    restart: unless-stopped
    # Draining takes up to 15 seconds.
    stop_grace_period: 30s

  database:
    image: postgres:15-bookworm
    environment:
      POSTGRES_USER: pulang
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    shm_size: 256mb
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=pulang]
      interval: 5s
      retries: 12
    restart: unless-stopped

volumes:
  database:
  media:
