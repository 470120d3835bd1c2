# The production stack. See docs/deployment.md.
name: sotto

services:
  postgres:
    image: postgres:17-alpine
    # By default, PostgreSQL logs a failed statement with the values of the rejected row.
    command: postgres -c log_error_verbosity=terse -c log_min_error_statement=panic
    environment:
      POSTGRES_USER: sotto
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    shm_size: 256mb
    healthcheck:
      # Over TCP, because the image's temporary first-run server answers on the Unix socket.
      test: pg_isready --host 127.0.0.1 --username sotto
      interval: 5s
      start_period: 60s
    restart: unless-stopped

  migrate:
    build: apps/server
    command: node dist/migrate.js
    environment:
      DATABASE_URL: &database-url postgres://sotto:${POSTGRES_PASSWORD}@postgres:5432/sotto
    healthcheck:
      disable: true
    depends_on:
      postgres:
        condition: service_healthy

  relay:
    build: apps/server
    env_file: .env
    environment:
      DATABASE_URL: *database-url
      TRUSTED_PROXY_COUNT: 1
    volumes:
      - ./secrets:/run/secrets:ro
    deploy:
      replicas: ${RELAY_REPLICAS:-2}
    read_only: true
    cap_drop: [ALL]
    ulimits:
      nofile: 65536
    # Longer than the relay's own shutdown timeout of 15 seconds.
    stop_grace_period: 20s
    depends_on:
      migrate:
        condition: service_completed_successfully
    restart: unless-stopped

  proxy:
    image: nginx:stable-alpine
    ports:
      - '443:443'
    volumes:
      - ./nginx/nginx.conf:/etc/nginx/nginx.conf:ro
      - ./certificates:/etc/nginx/certificates:ro
    ulimits:
      nofile: 65536
    depends_on:
      relay:
        condition: service_healthy
    restart: unless-stopped

networks:
  default:
    # Otherwise every IPv6 client has the gateway's address, and they share one rate limit.
    enable_ipv6: true

volumes:
  database:
