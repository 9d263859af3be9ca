package integration

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/apitest"
)

func TestListCards_FiltersByAreaOfThousandsOfCities(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateDriver(t, apitest.UserOptions{Name: "Near"}).CreateCard(t, apitest.Object{"cityId": apitest.Bradford})
	server.CreateDriver(t, apitest.UserOptions{Name: "Far"}).CreateCard(t, apitest.Object{"cityId": apitest.London})

	assert.Equal(t, []string{"Near"}, listDriverNames(t, server.CreateEmployer(t), fmt.Sprint("radiusKm=260&cityId=", apitest.Leeds)))
}
