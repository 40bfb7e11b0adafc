version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/postgres/queries
    gen:
      go:
        package: sqlc
        out: internal/postgres/sqlc
        sql_package: pgx/v5
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        initialisms: [id, url]
        overrides:
          - { db_type: timestamptz, go_type: time.Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - { db_type: date, go_type: rankline/server/internal/domain.Date }
          - db_type: date
            nullable: true
            go_type: rankline/server/internal/domain.Date
