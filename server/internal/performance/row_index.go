package performance

import (
	"hash/maphash"

	"rankline/server/internal/domain"
)

// bucketsPerRow keeps collisions rare, since each one reads another row.
const bucketsPerRow = 4

// rowIndex holds distinct rows and finds them by key. It is a hash table with
// linear probing, because a Go map repeats every key: for 60,000 rows a map takes
// three times the memory, and filling it is bound by cache misses.
type rowIndex struct {
	// rows is in the order of addition.
	rows []domain.Row
	// buckets holds 1 + an index into rows, or 0 for an empty bucket.
	buckets []int32
	seed    maphash.Seed
}

// newRowIndex keeps the first row of each key. The index never changes
// afterwards, so findBucket always reaches an empty bucket.
func newRowIndex(pages []domain.ReportPage) *rowIndex {
	rowCount := 0
	for _, page := range pages {
		rowCount += len(page.Rows)
	}
	index := &rowIndex{
		rows:    make([]domain.Row, 0, rowCount),
		buckets: make([]int32, bucketsPerRow*rowCount+1),
		seed:    maphash.MakeSeed(),
	}
	for _, page := range pages {
		for _, row := range page.Rows {
			if bucket := index.findBucket(row.Key); *bucket == 0 {
				index.rows = append(index.rows, row)
				*bucket = int32(len(index.rows))
			}
		}
	}
	return index
}

// findRow returns nil for an absent key.
func (x *rowIndex) findRow(key domain.RowKey) *domain.Row {
	if bucket := x.findBucket(key); *bucket != 0 {
		return &x.rows[*bucket-1]
	}
	return nil
}

// findBucket returns the bucket of key, or the empty one in which key belongs.
func (x *rowIndex) findBucket(key domain.RowKey) *int32 {
	for hash := maphash.Comparable(x.seed, key); ; hash++ {
		bucket := &x.buckets[hash%uint64(len(x.buckets))]
		if *bucket == 0 || x.rows[*bucket-1].Key == key {
			return bucket
		}
	}
}
