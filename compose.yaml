# Put POSTGRES_PASSWORD, SMTP_URL, PUBLIC_URL and TRUSTED_PROXIES in .env. See docs/running.md.
services:
  server:
    build:
      context: .
      args: [EXPO_PUBLIC_SENTRY_DSN]
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    depends_on:
      database:
        condition: service_healthy
    env_file: .env
    environment:
      DATABASE_URL: postgres://buurtbaken@database/buurtbaken
      PGPASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - server-data:/data

  database:
    image: postgres:17
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: buurtbaken
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username buurtbaken
      interval: 5s
      retries: 10
    volumes:
      - database:/var/lib/postgresql/data

volumes:
  server-data:
  database:
