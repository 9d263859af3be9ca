package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/group"
	"highbeam/server/internal/model"
)

func (s *seeder) seedGroups(ctx context.Context) error {
	for index, sample := range groupSamples {
		created, err := s.createGroup(ctx, sample)
		if err != nil {
			return fmt.Errorf("seed group %s: %w", sample.name, err)
		}
		for _, post := range sample.posts {
			if err := s.createGroupPost(ctx, created.ID, post, index); err != nil {
				return fmt.Errorf("seed post in group %s: %w", sample.name, err)
			}
		}
	}
	return nil
}

func (s *seeder) createGroup(ctx context.Context, sample groupSample) (group.GroupDetail, error) {
	input := group.GroupInput{Name: sample.name, Scope: model.GroupGlobal, Description: sample.description}
	if sample.city != "" {
		input.Scope, input.CityID = model.GroupLocal, new(getCity(sample.city, sample.country).ID)
	}
	created, err := s.app.Groups.CreateGroup(ctx, s.users[sample.members[0]].ID, group.CreateGroupRequest{GroupInput: input})
	if err != nil {
		return created, err
	}
	for _, name := range sample.members[1:] {
		if err := s.app.Groups.JoinGroup(ctx, s.users[name].ID, created.ID); err != nil {
			return created, err
		}
	}
	return created, nil
}

// createGroupPost writes the rows directly, because the service would date them all now.
func (s *seeder) createGroupPost(ctx context.Context, groupID uuid.UUID, sample postSample, sceneIndex int) error {
	post := model.GroupPost{
		ID: model.NewID(), GroupID: groupID, AuthorID: s.users[sample.author].ID, Body: sample.body,
		ReplyCount: len(sample.replies), CreatedAt: s.now.Add(-sample.age),
	}
	if err := s.addPostAttachments(ctx, &post, sample, sceneIndex); err != nil {
		return err
	}
	if err := s.db.Create(&post).Error; err != nil {
		return err
	}
	for index, reply := range sample.replies {
		delay := sample.age * time.Duration(index+1) / time.Duration(len(sample.replies)+1)
		err := s.db.Create(&model.GroupReply{
			ID: model.NewID(), PostID: post.ID, AuthorID: s.users[reply.author].ID, Body: reply.body, CreatedAt: post.CreatedAt.Add(delay),
		}).Error
		if err != nil {
			return err
		}
	}
	for _, driver := range driverSamples[:sample.likeCount] {
		if err := s.app.Groups.SetLike(ctx, s.users[driver.name].ID, post.ID, true); err != nil {
			return err
		}
	}
	return s.app.Groups.SetLike(ctx, s.users[driverSamples[0].name].ID, post.ID, sample.isLikedByTestDriver)
}

func (s *seeder) addPostAttachments(ctx context.Context, post *model.GroupPost, sample postSample, sceneIndex int) error {
	if sample.jobPageName != "" {
		var job model.Job
		err := s.db.Order("published_at DESC").
			Take(&job, "page_id = ? AND status = 'open' AND closes_at > ?", s.pages[sample.jobPageName].ID, s.now).Error
		if err != nil {
			return fmt.Errorf("find an open job of %s: %w", sample.jobPageName, err)
		}
		post.JobID = &job.ID
	}
	if !sample.hasImage {
		return nil
	}
	image, err := DrawRoadScene(sceneIndex)
	if err != nil {
		return err
	}
	post.ImageID, err = s.storeImage(ctx, post.AuthorID, model.MediaPost, image)
	return err
}
