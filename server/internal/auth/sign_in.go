package auth

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/model"
)

var signInPurpose = CodePurpose{Name: "sign_in", Action: "sign in"}

var (
	errRoleRequired     = apperror.NewField("role", "required", "a new account needs a role")
	errAdminAccount     = apperror.New(apperror.Forbidden, "admin_account", "an admin signs in to the web console")
	errAccountSuspended = apperror.New(apperror.Forbidden, "account_suspended", "the account is suspended")
)

// RequestSignInCode sends a sign-in code. Its result is the same whether or not the account exists.
func (s *Service) RequestSignInCode(ctx context.Context, request RequestCodeRequest) (RequestCodeResponse, error) {
	destination, err := request.ParseDestination()
	if err != nil {
		return RequestCodeResponse{}, err
	}
	err = s.sendCodeWithRole(ctx, destination, signInPurpose, model.Role(request.Role))
	return RequestCodeResponse{RetryAfterSeconds: int(resendInterval.Seconds())}, err
}

// SignIn exchanges a code for a session, and creates the account if the destination has none.
func (s *Service) SignIn(ctx context.Context, request VerifyCodeRequest) (SignInResponse, error) {
	var response SignInResponse
	destination, err := request.ParseDestination()
	if err != nil {
		return response, err
	}
	err = s.ConsumeCode(ctx, destination, signInPurpose, request.Code, func(tx *gorm.DB, code model.SignInCode) error {
		user, err := findOrCreateUser(tx, destination, cmp.Or(model.Role(request.Role), code.Role))
		switch {
		case err != nil:
			return err
		case user.Role == model.RoleAdmin:
			return errAdminAccount
		case user.SuspendedAt != nil:
			return errAccountSuspended.WithParams(map[string]string{"reason": user.SuspensionReason, "contact": s.config.OperatorContact})
		}
		response, err = s.CreateSession(tx, user, request.DeviceName)
		return err
	})
	return response, err
}

// FindUser returns the account that signs in with destination, unless it is deleted.
func FindUser(tx *gorm.DB, destination Destination) (user model.User, isFound bool, err error) {
	result := tx.Where(destination.GetColumn()+" = ? AND deleted_at IS NULL", destination).Find(&user)
	if result.Error != nil {
		return user, false, fmt.Errorf("find user by %s: %w", destination.GetColumn(), result.Error)
	}
	return user, result.RowsAffected > 0, nil
}

// CreateUser creates an account that signs in with destination and has not started onboarding.
func CreateUser(tx *gorm.DB, destination Destination, role model.Role) (model.User, error) {
	user := model.User{ID: model.NewID(), AuthID: uuid.New(), Role: role}
	if destination.IsEmail() {
		user.Email = new(string(destination))
	} else {
		user.Phone = new(string(destination))
	}
	if err := tx.Create(&user).Error; err != nil {
		return user, fmt.Errorf("create %s: %w", role, err)
	}
	return user, nil
}

func findOrCreateUser(tx *gorm.DB, destination Destination, role model.Role) (model.User, error) {
	user, isFound, err := FindUser(tx, destination)
	if err != nil || isFound {
		return user, err
	}
	if role == "" {
		return user, errRoleRequired
	}
	return CreateUser(tx, destination, role)
}
