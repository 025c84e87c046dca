CREATE TABLE pgbench_pings (
    user_id integer NOT NULL,
    at timestamptz NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    accuracy_m double precision NOT NULL,
    speed_mps double precision,
    heading_deg double precision,
    battery integer,
    PRIMARY KEY (user_id, at)
);
CREATE TABLE pgbench_latest_pings (LIKE pgbench_pings, PRIMARY KEY (user_id)) WITH (fillfactor = 50);
